import type { en } from './en';
import { account } from './es/account';
import { assistant } from './es/assistant';
import { attention } from './es/attention';
import { auth } from './es/auth';
import { claims } from './es/claims';
import { common } from './es/common';
import { directory } from './es/directory';
import { home } from './es/home';
import { library } from './es/library';
import { listings } from './es/listings';
import { members } from './es/members';
import { messages } from './es/messages';
import { moderation } from './es/moderation';
import { network } from './es/network';
import { problems } from './es/problems';
import { reminders } from './es/reminders';
import { rooms } from './es/rooms';
import { safety } from './es/safety';
import { settings } from './es/settings';
import { sources } from './es/sources';
import { study } from './es/study';
import { training } from './es/training';
import { workspaces } from './es/workspaces';

/** Model-translated. The type makes a missing string a compile error. */
export const es: typeof en = {
  account,
  assistant,
  attention,
  auth,
  claims,
  common,
  directory,
  home,
  library,
  listings,
  members,
  messages,
  moderation,
  network,
  problems,
  reminders,
  rooms,
  safety,
  settings,
  sources,
  study,
  training,
  workspaces,
};
