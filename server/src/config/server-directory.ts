import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** The directory of the server's package.json, whether the code runs from src/ or from dist/. */
export const SERVER_DIRECTORY = dirname(createRequire(import.meta.url).resolve('#package'));
