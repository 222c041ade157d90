import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

const SOCKET_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
/** Connection failures, too many connections, and a server that is stopping, has crashed or is starting. */
const SQL_STATE = /^(0800\d|53300|57P0[123])$/;
/** The errors that pg raises itself have no code. */
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a conn)/;

/** True when `error` means that the database is unreachable, so that the same operation can succeed later. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // TypeORM releases a transaction's query runner when its connection breaks.
  if (error instanceof QueryRunnerAlreadyReleasedError) return true;
  if (error instanceof QueryRunnerProviderAlreadyReleasedError) return true;
  const code = 'code' in error ? String(error.code) : '';
  return SOCKET_ERROR_CODE.test(code) || SQL_STATE.test(code) || DRIVER_MESSAGE.test(error.message);
}
