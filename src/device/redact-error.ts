const CLASS_NAME_PATTERN = /^[A-Za-z]{0,60}(Error|Exception)$/;
const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

function getStackFrames({ stack = '', message }: Error): string[] {
  // A multi-line message can contain text that matches STACK_FRAME_PATTERN, so it is removed first.
  return stack
    .replace(`: ${message}`, '')
    .split('\n')
    .slice(1)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/** Returns a new error with only the class name and stack frames of `error`: messages can contain user text. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error('NonErrorValue');
  }
  const className = CLASS_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  const redactedError = new Error(className);
  redactedError.name = className;
  redactedError.stack = [className, ...getStackFrames(error)].join('\n');
  return redactedError;
}
