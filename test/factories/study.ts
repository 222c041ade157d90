import { addDays } from 'date-fns/addDays';

import type { StudyQuestion, TopicProgress } from '@/api/generated/types.gen';
import { formatCalendarDate } from '@/lib/calendar-date';
import type { Reminder } from '@/lib/reminders';

export function buildQuestion(id: string): StudyQuestion {
  return {
    id,
    topic: 'medication',
    stem: `Stem of ${id}`,
    choices: ['At night', 'At noon', 'On Sundays', 'Never'],
    answerIndex: 0,
    explanation: 'The light is for the dark.',
    citations: [],
  };
}

export function buildTopicProgress(overrides: Partial<TopicProgress> = {}): TopicProgress {
  return { topic: 'medication', questionCount: 10, lockedCount: 0, seenCount: 0, correctCount: 0, ...overrides };
}

/** Builds a reminder for 09:00, `dayOffset` days from today. */
export function buildReminder(id: string, dayOffset = 1): Reminder {
  return { id, date: formatCalendarDate(addDays(new Date(), dayOffset)), time: '09:00', note: `Note of ${id}` };
}
