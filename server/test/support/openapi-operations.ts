import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { OpenAPIObject } from '@nestjs/swagger';
import { SERVER_DIRECTORY } from '../../src/config/server-directory.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

export const openApiDocument = JSON.parse(
  readFileSync(join(SERVER_DIRECTORY, 'openapi.json'), 'utf8'),
) as OpenAPIObject;

/** Every operation of the OpenAPI file, with its method and path template. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  METHODS.flatMap((method) => {
    const operation = pathItem[method];
    return operation ? [{ ...operation, operationId: operation.operationId ?? path, method, path }] : [];
  }),
);
