/** A computation that yields after every few milliseconds of work, so that its caller can pause it. */
export type Steps<Result = void> = Generator<void, Result, void>;
