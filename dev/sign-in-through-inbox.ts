import axios from 'axios';

import type { SignInResult } from '@/api/generated/types.gen';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 150;

export interface InboxMessage {
  subject: string;
  text: string;
}

async function listInboxMessages(apiUrl: string, email: string): Promise<InboxMessage[]> {
  return (await axios.get<InboxMessage[]>(`${apiUrl}/dev/inbox/${encodeURIComponent(email)}`)).data;
}

async function listCodes(apiUrl: string, email: string): Promise<string[]> {
  return (await listInboxMessages(apiUrl, email)).flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? []);
}

/** Runs `requestCode`, and returns the code that then arrives in the dev server's inbox. */
export async function waitForCode(apiUrl: string, email: string, requestCode: () => Promise<unknown>): Promise<string> {
  const earlierCodeCount = (await listCodes(apiUrl, email)).length;
  await requestCode();
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex++) {
    const code = (await listCodes(apiUrl, email))[earlierCodeCount];
    if (code) return code;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code reached the inbox of ${email}`);
}

/** Signs an existing account in through the real code flow. */
export async function signInThroughInbox(apiUrl: string, email: string): Promise<SignInResult> {
  const body = { email, language: 'en' };
  const code = await waitForCode(apiUrl, email, () => axios.post(`${apiUrl}/auth/codes`, body));
  return (await axios.post<SignInResult>(`${apiUrl}/auth/sessions`, { ...body, code })).data;
}
