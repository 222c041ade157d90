export interface ErrorDescription {
  errorName: string;
  errorCode?: string;
  frames?: string[];
}

/** Describes `error` for the log. Its message is left out: database and SMTP messages quote user text and addresses. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
  return {
    errorName: error.constructor.name,
    errorCode: 'code' in error ? String(error.code) : undefined,
    frames: stackWithoutMessage
      .split('\n')
      .slice(1)
      .map((line) => line.trim()),
  };
}
