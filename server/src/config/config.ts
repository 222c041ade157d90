import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { SERVER_DIRECTORY } from './server-directory.js';

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://user:password@host:port/database' }),
});

const configSchema = databaseConfigSchema.extend({
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected smtp://user:password@host:port or smtps://…' }),
  MAIL_FROM: z.email({ error: 'expected an e-mail address' }),
  OPERATOR_NAME: z.string({ error: "expected the operator's legal name" }).min(1),
  SUPPORT_EMAIL: z.email({ error: 'expected an e-mail address' }),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  STRICT_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(20),
  ASSISTANT_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  ASSISTANT_MODEL_NAME: z.string().min(1).optional(),
  ASSISTANT_MODEL_API_KEY: z.string().min(1).optional(),
  ASSISTANT_MODEL_TIMEOUT_SECONDS: z.coerce.number().positive().max(120).default(60),
});

export type Config = z.infer<typeof configSchema>;
export const CONFIG = Symbol('CONFIG');

type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(
    ['Missing or invalid settings (set them in the environment or server/.env):', ...lines].join('\n'),
  );
}

/** Returns the process environment, with server/.env filling the variables that are not set. */
export function loadEnvironment(): Environment {
  const filePath = join(SERVER_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
  return process.env;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
