import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config/config.js';

describe('parseConfig', () => {
  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'OPERATOR_NAME', 'SUPPORT_EMAIL'])('names a missing %s', (name) => {
    expect(() => parseConfig({})).toThrow(name);
  });

  it('refuses a DATABASE_URL of another protocol', () => {
    expect(() => parseConfig({ DATABASE_URL: 'mysql://localhost/sabal' })).toThrow(
      'DATABASE_URL: expected postgres://',
    );
  });
});
