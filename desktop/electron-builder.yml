# Paths are relative to the repository's root.
appId: app.faintwave
icon: dist/desktop/icon.png
directories:
  app: dist/desktop
  output: dist/desktop-packages
# serialport ships Node-API binaries for every target, so nothing is compiled.
npmRebuild: false
asarUnpack: ['**/*.node']
electronFuses:
  runAsNode: false
  enableNodeOptionsEnvironmentVariable: false
  enableNodeCliInspectArguments: false
  onlyLoadAppFromAsar: true
  resetAdHocDarwinSignature: true
mac:
  target: dmg
  category: public.app-category.utilities
  entitlements: desktop/entitlements.mac.plist
  entitlementsInherit: desktop/entitlements.mac.plist
  extendInfo:
    NSMicrophoneUsageDescription: Faintwave listens to your radio to decode FT8 and FT4.
    NSAudioCaptureUsageDescription: Faintwave decodes FT8 and FT4 from what your computer plays.
win:
  target: nsis
linux:
  target: AppImage
  category: HamRadio
