import type { Quiz, QuizKind } from '@/lib/quiz';

import type { AccountStoreDefinition } from './account-stores';

/** The latest quiz of each kind. They are separate, so an answer in a session does not rewrite the exam. */
export const QUIZ_STORES: Record<QuizKind, AccountStoreDefinition<{ quiz: Quiz | null }>> = {
  session: { name: 'study-session', retention: 'session', initialState: { quiz: null } },
  exam: { name: 'practice-exam', retention: 'session', initialState: { quiz: null } },
};

interface PlaybackState {
  rate: number;
  /** By recording id. */
  resumeSeconds: Partial<Record<string, number>>;
}

export const PLAYBACK: AccountStoreDefinition<PlaybackState> = {
  name: 'playback',
  retention: 'session',
  initialState: { rate: 1, resumeSeconds: {} },
};
