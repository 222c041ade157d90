import { createClient, inbox, waitForJobs } from './test-server.js';

export const REGISTRATION = { displayName: 'New User', hasAcceptedTerms: true };

/** Requests a sign-in code and returns it as read from the mail. */
export async function requestCode(email: string): Promise<string> {
  await createClient().post('/auth/codes').send({ email, language: 'en' }).expect(204);
  await waitForJobs();
  const message = inbox.listMessages(email.trim().toLowerCase()).findLast(({ subject }) => /^\d{6} /.test(subject));
  if (!message) throw new Error(`No sign-in code was mailed to ${email}`);
  return message.subject.slice(0, 6);
}

export function submitCode(email: string, code: string) {
  return createClient().post('/auth/sessions').send({ email, code, language: 'en', registration: REGISTRATION });
}

/** Signs in through the real code flow, creating the account when it is new. */
export async function signInWithCode(email: string) {
  return submitCode(email, await requestCode(email));
}
