import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import type { Problem } from '../src/common/api-error.js';
import type { ProblemCode } from '../src/common/problem-codes.js';

const faultSchema = z.object({
  /** Applies to every path that contains this text. */
  path: z.string().default(''),
  method: z.string().optional(),
  delayMs: z.int().min(0).default(0),
  /** `refuse` closes the connection. `lose_response` runs the real handler first. A number is an error status. */
  outcome: z.union([z.enum(['pass', 'refuse', 'lose_response']), z.int().min(400).max(599)]).default('pass'),
});

type Fault = z.infer<typeof faultSchema>;

const CODES_BY_STATUS: Partial<Record<number, ProblemCode>> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  422: 'validation_failed',
  429: 'rate_limited',
};

function applyOutcome({ outcome }: Fault, request: Request, response: Response, next: NextFunction): void {
  if (outcome === 'refuse') {
    request.socket.destroy();
  } else if (typeof outcome === 'number') {
    const code = CODES_BY_STATUS[outcome] ?? 'internal_error';
    const problem: Problem = { status: outcome, code, title: 'Injected fault', detail: 'Set through /dev/faults' };
    response.status(outcome).type('application/problem+json').json(problem);
  } else {
    if (outcome === 'lose_response') response.end = () => response.destroy();
    next();
  }
}

/** Turns the real server into the fake one: `PUT /dev/faults` takes a list of faults, and `[]` clears them. */
export function addFaultInjection(app: NestExpressApplication): void {
  let faults: Fault[] = [];
  app.getHttpAdapter().put('/dev/faults', (request: Request, response: Response) => {
    const result = z.array(faultSchema).safeParse(request.body);
    faults = result.data ?? faults;
    if (result.success) response.json(faults);
    else response.status(422).send(z.prettifyError(result.error));
  });
  app.use((request: Request, response: Response, next: NextFunction) => {
    const fault = faults.find(
      ({ path, method = request.method }) => request.path.includes(path) && method === request.method,
    );
    if (fault) setTimeout(() => applyOutcome(fault, request, response, next), fault.delayMs).unref();
    else next();
  });
}
