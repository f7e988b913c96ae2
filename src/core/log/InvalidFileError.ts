/** A file that the app cannot use. The message is written for the operator and names the cause. */
export class InvalidFileError extends Error {
  override readonly name = 'InvalidFileError';
}
