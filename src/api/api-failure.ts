import { isAxiosError } from 'axios';

import type { FieldError, Problem, ProblemCode } from './generated/types.gen';

export type FailureCode = ProblemCode | 'offline' | 'timeout' | 'unexpected';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const GATEWAY_STATUSES = [502, 503, 504];
const CODES_BY_STATUS: Partial<Record<number, ProblemCode>> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
};

export interface ApiFailure {
  code: FailureCode;
  /** Null when no response arrived. */
  status: number | null;
  fieldErrors: FieldError[];
}

/** Classifies whatever a query or mutation threw. */
export function getApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<Problem> | null>(error)) return { code: 'unexpected', status: null, fieldErrors: [] };
  if (!error.response) {
    return { code: TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'offline', status: null, fieldErrors: [] };
  }
  const { status, data: problem } = error.response;
  if (GATEWAY_STATUSES.includes(status)) return { code: 'offline', status, fieldErrors: [] };
  // A binary request, or a proxy, gives an error body that is not a problem.
  const code = problem?.code ?? CODES_BY_STATUS[status] ?? 'internal_error';
  return { code, status, fieldErrors: problem?.fieldErrors ?? [] };
}

/** True when the server has decided against the request, so that sending it again cannot succeed. */
export function isRefusal({ status }: ApiFailure): boolean {
  return status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
