import { formatCalendarDate, parseDate } from './calendar-date';

const GROUP_INTERVAL_MS = 5 * 60_000;

interface TimedMessage {
  isOwn: boolean;
  sentAt: string;
}

export interface ChatRow<Message> {
  message: Message;
  /** The first message of its day on the phone's calendar. */
  isDayStart: boolean;
  /** The last of the messages that one person sent in quick succession. It shows the time. */
  isGroupEnd: boolean;
}

function isSameDay(first: TimedMessage, second: TimedMessage): boolean {
  return formatCalendarDate(parseDate(first.sentAt)) === formatCalendarDate(parseDate(second.sentAt));
}

function isSameGroup(first: TimedMessage, second: TimedMessage): boolean {
  const intervalMs = Date.parse(second.sentAt) - Date.parse(first.sentAt);
  return first.isOwn === second.isOwn && intervalMs <= GROUP_INTERVAL_MS && isSameDay(first, second);
}

/** Orders messages by sequence number. Of two copies of one message, the later in `messages` is kept. */
export function mergeMessages<Message extends { sequenceNumber: number }>(messages: Message[]): Message[] {
  const uniqueMessages = new Map(messages.map((message) => [message.sequenceNumber, message]));
  return [...uniqueMessages.values()].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Groups `messages`, which are oldest first, by day and by sender. */
export function buildChatRows<Message extends TimedMessage>(messages: Message[]): ChatRow<Message>[] {
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    const nextMessage = messages[index + 1];
    return {
      message,
      isDayStart: !previousMessage || !isSameDay(previousMessage, message),
      isGroupEnd: !nextMessage || !isSameGroup(message, nextMessage),
    };
  });
}
