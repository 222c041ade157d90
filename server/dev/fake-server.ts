import type { FastifyInstance, FastifyReply, HookHandlerDoneFunction } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../src/common/api-error.js';
import type { ProblemCode } from '../src/common/problem-codes.js';
import { PREVIEW_ROUTE } from './serve-preview.js';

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

function applyOutcome({ outcome }: Fault, reply: FastifyReply, done: HookHandlerDoneFunction): void {
  if (outcome === 'refuse') {
    reply.raw.destroy();
  } else if (typeof outcome === 'number') {
    done(new ApiError(outcome, CODES_BY_STATUS[outcome] ?? 'internal_error', 'Set through /dev/faults'));
  } else {
    if (outcome === 'lose_response') reply.raw.end = () => reply.raw.destroy();
    done();
  }
}

/** Turns the real server into the fake one: `PUT /dev/faults` takes a list of faults, and `[]` clears them. */
export function addFaultInjection(server: FastifyInstance): void {
  let faults: Fault[] = [];
  server.put('/dev/faults', (request, reply) => {
    const result = z.array(faultSchema).safeParse(request.body);
    faults = result.data ?? faults;
    if (result.success) reply.send(faults);
    else reply.status(422).send(z.prettifyError(result.error));
  });
  server.addHook('preHandler', (request, reply, done) => {
    const [requestPath = ''] = request.url.split('?');
    const fault = faults.find(
      ({ path, method = request.method }) => requestPath.includes(path) && method === request.method,
    );
    const isApiRequest = request.routeOptions.url !== PREVIEW_ROUTE && !requestPath.startsWith('/dev/');
    if (fault && isApiRequest) setTimeout(() => applyOutcome(fault, reply, done), fault.delayMs).unref();
    else done();
  });
}
