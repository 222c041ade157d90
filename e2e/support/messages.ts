import type { Page } from '@playwright/test';

import type { ThreadPage } from '@/api/generated/types.gen';

import { createApiClientAs, type AccountName } from './dev-server';
import { getTextbox, pressButton } from './phone';

/** Returns the API client of `account`, and the paths of its seeded thread with `counterpartName`. */
export async function findThreadAs(account: AccountName, counterpartName: string) {
  const api = await createApiClientAs(account);
  const { data } = await api.get<ThreadPage>('/threads');
  const thread = data.items.find(({ counterpart }) => counterpart.displayName === counterpartName);
  if (!thread) throw new Error(`account ${account} has no thread with ${counterpartName}`);
  return { api, chatPath: `/messages/${thread.id}`, messagesPath: `/threads/${thread.id}/messages` };
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await getTextbox(page, 'Write a message').fill(text);
  await pressButton(page, 'Send');
}
