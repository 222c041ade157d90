import { parseConfig, type Config } from '../src/config/config.js';

/** Fills every required setting except DATABASE_URL with a fictional value. `environment` overrides them. */
export function buildDevConfig(environment: Record<string, string | undefined>): Config {
  return parseConfig({
    HOST: '127.0.0.1',
    SMTP_URL: 'smtp://localhost:1025',
    MAIL_FROM: 'no-reply@sabal.example',
    OPERATOR_NAME: 'Sabal Development',
    SUPPORT_EMAIL: 'support@sabal.example',
    RATE_LIMIT_PER_MINUTE: '1000000',
    STRICT_RATE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });
}
