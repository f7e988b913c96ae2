import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is missing: install it, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export const CHROMIUM_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required'],
};

/** Returns launch options with a fake microphone, which loops `wavPath` if one is given. */
export function createFakeMicrophoneOptions(wavPath?: string) {
  return {
    ...CHROMIUM_OPTIONS,
    args: [
      ...CHROMIUM_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      ...(wavPath ? [`--use-file-for-fake-audio-capture=${wavPath}`] : []),
    ],
  };
}
