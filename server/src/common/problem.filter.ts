import { STATUS_CODES } from 'node:http';
import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isConnectionError } from '../database/connection-error.js';
import { ApiError, type Problem } from './api-error.js';
import { describeError } from './describe-error.js';
import type { ProblemCode } from './problem-codes.js';

const CODES_BY_STATUS: Partial<Record<number, ProblemCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

const logger = new Logger('ProblemFilter');

/** Nest throws HttpException; Fastify throws errors with a `statusCode` property. */
function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  const statusCode = error instanceof Error && 'statusCode' in error ? error.statusCode : undefined;
  return typeof statusCode === 'number' ? statusCode : 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = getHttpStatus(error);
  if (status < 500) {
    return new ApiError(status, CODES_BY_STATUS[status] ?? 'malformed_request', STATUS_CODES[status] ?? 'Error');
  }
  if (isConnectionError(error)) {
    logger.warn({ event: 'database_unreachable', ...describeError(error) });
    return new ApiError(503, 'service_unavailable', 'The database is unreachable');
  }
  logger.error({ event: 'request_failed', ...describeError(error) });
  return new ApiError(500, 'internal_error', 'The request failed unexpectedly');
}

export function sendProblem(reply: FastifyReply, error: unknown): void {
  const { status, code, message, fieldErrors } = convertToApiError(error);
  const problem: Problem = { status, code, title: STATUS_CODES[status] ?? 'Error', detail: message, fieldErrors };
  reply.status(status).type('application/problem+json').send(problem);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendProblem(host.switchToHttp().getResponse(), error);
  }
}
