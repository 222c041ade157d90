export interface CrashReporter {
  /** Reports the class name and stack frames of `error`, never its message. Never throws. */
  recordError: (error: unknown) => void;
}
