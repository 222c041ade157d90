import axios from 'axios';

import { signInThroughInbox } from '../../dev/sign-in-through-inbox';
import { SERVER_URL } from './server-url';

/** The addresses of the seed's accounts. */
export const ACCOUNTS = {
  owner: 'marisol@sabal.example',
  manager: 'andre@sabal.example',
  staff: 'yanelis@sabal.example',
  secondStaff: 'jean@sabal.example',
  agent: 'dana@sabal.example',
  consultant: 'priya@sabal.example',
  learner: 'tomas@sabal.example',
  moderator: 'helen@sabal.example',
  otherOwner: 'walter@sabal.example',
  expiredOwner: 'rosa@sabal.example',
  newOwner: 'celeste@sabal.example',
};

export type AccountName = keyof typeof ACCOUNTS;

interface Fault {
  /** Applies to every path that contains this text. */
  path: string;
  method?: string;
  delayMs?: number;
  outcome?: 'pass' | 'refuse' | 'lose_response' | number;
}

/** Replaces the fake server's faults. With no argument it clears them. */
export async function setFaults(...faults: Fault[]): Promise<void> {
  await axios.put(`${SERVER_URL}/dev/faults`, faults);
}

export async function resetServer(): Promise<void> {
  await setFaults();
  await axios.post(`${SERVER_URL}/dev/reset`);
}

/** Returns an HTTP client of the API, signed in as `account`, for arranging what another person does. */
export async function createApiClientAs(account: AccountName) {
  const { token } = await signInThroughInbox(SERVER_URL, ACCOUNTS[account]);
  return axios.create({ baseURL: SERVER_URL, headers: { Authorization: `Bearer ${token}` } });
}
