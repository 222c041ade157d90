import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

const logger = new Logger('Http');

/** Logs the route pattern of each request, never its URL: a query string can hold user text. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startTimeMs = performance.now();
  response.on('finish', () => {
    const route = request.route as { path: string } | undefined;
    logger.log({
      method: request.method,
      route: route?.path,
      status: response.statusCode,
      durationMs: Math.round(performance.now() - startTimeMs),
    });
  });
  next();
}
