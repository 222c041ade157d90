import { account } from './en/account';
import { assistant } from './en/assistant';
import { attention } from './en/attention';
import { auth } from './en/auth';
import { claims } from './en/claims';
import { common } from './en/common';
import { directory } from './en/directory';
import { home } from './en/home';
import { library } from './en/library';
import { listings } from './en/listings';
import { members } from './en/members';
import { messages } from './en/messages';
import { moderation } from './en/moderation';
import { network } from './en/network';
import { problems } from './en/problems';
import { reminders } from './en/reminders';
import { rooms } from './en/rooms';
import { safety } from './en/safety';
import { settings } from './en/settings';
import { sources } from './en/sources';
import { study } from './en/study';
import { training } from './en/training';
import { workspaces } from './en/workspaces';

export const en = {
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
