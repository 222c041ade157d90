import { applyDecorators, HttpCode, Param } from '@nestjs/common';
import { RouteConfig, RouteSchema } from '@nestjs/platform-fastify';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { contentIdSchema, idSchema } from './schemas.js';

/** Documents the 200 response and strips every property that `schema` does not name. */
export function Returns(schema: z.ZodType) {
  return applyDecorators(
    HttpCode(200),
    RouteSchema({ response: { 200: schema } }),
    ApiResponse({ status: 200, description: 'Success', standardSchema: schema }),
  );
}

export function ReturnsNoContent() {
  return applyDecorators(HttpCode(204), ApiResponse({ status: 204, description: 'Success' }));
}

export function IdParam(name: string) {
  return Param(name, { schema: idSchema });
}

export function ContentIdParam(name: string) {
  return Param(name, { schema: contentIdSchema });
}

/** Applies STRICT_RATE_LIMIT_PER_MINUTE, for routes that send mail or do costly work. */
export function StrictRateLimit() {
  return RouteConfig({ hasStrictRateLimit: true });
}
