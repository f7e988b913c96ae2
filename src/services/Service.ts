/** A service with side effects that last while the app runs. Constructors have none. */
export interface Service {
  /** Loads stored state and subscribes. Failures are reported in the service's state. */
  start(): void | Promise<void>;
  /** Cancels timers and subscriptions, and releases devices. */
  stop(): void;
}

/** The services of one feature, and the order in which those with side effects start. */
export interface ServiceGroup<Members> {
  readonly services: Members;
  readonly startOrder: readonly Service[];
}
