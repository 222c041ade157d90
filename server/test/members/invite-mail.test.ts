import { expect, it } from 'vitest';
import { buildInviteMail } from '../../src/members/invite.mail.js';

it.each(['en', 'es'] as const)('lists the store links in the %s invite', (language) => {
  const storeLinks = [{ label: 'App Store', url: 'https://store.example/sabal' }];

  const { text } = buildInviteMail(language, {
    facilityName: 'Casa Mirasol',
    role: 'staff',
    email: 'luz@example.com',
    storeLinks,
  });

  expect(text).toContain('App Store: https://store.example/sabal');
});
