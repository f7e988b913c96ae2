/** Set by the native build (MainActivity.kt, BuildSettings.swift). See docs/releasing.md. */
export interface BuildSettings {
  /** Empty in a release build that has no server address. */
  readonly serverUrl: string;
  /** False in an Android build without a Google Maps key, where mounting the map crashes. */
  readonly hasSystemMap: boolean;
}
