import fc from 'fast-check';

import { buildChatRows, mergeMessages } from './chat-rows';

function buildMessage(localTime: string, isOwn = true) {
  return { isOwn, sentAt: new Date(localTime).toISOString() };
}

describe('mergeMessages', () => {
  it('returns each sequence number once, in order', () => {
    const property = fc.property(fc.array(fc.integer({ min: 1, max: 30 })), (sequenceNumbers) => {
      const messages = mergeMessages(sequenceNumbers.map((sequenceNumber) => ({ sequenceNumber })));

      const expectedNumbers = Array.from({ length: 31 }, (_, index) => index).filter((index) =>
        sequenceNumbers.includes(index),
      );
      expect(messages.map(({ sequenceNumber }) => sequenceNumber)).toEqual(expectedNumbers);
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps the later copy of a message', () => {
    const hiddenCopy = { sequenceNumber: 1, text: null };

    expect(mergeMessages([{ sequenceNumber: 1, text: 'Hello' }, hiddenCopy])).toEqual([hiddenCopy]);
  });
});

describe('buildChatRows', () => {
  it('starts a day at local midnight', () => {
    const times = ['2027-01-09T00:01', '2027-01-09T23:59', '2027-01-10T00:00'];

    const rows = buildChatRows(times.map((time) => buildMessage(time)));

    expect(rows.map(({ isDayStart }) => isDayStart)).toEqual([true, false, true]);
  });

  it.each([
    ['the same sender within five minutes', buildMessage('2027-01-09T10:05'), false],
    ['the same sender after six minutes', buildMessage('2027-01-09T10:06'), true],
    ['the other person', buildMessage('2027-01-09T10:01', false), true],
  ])('sets isGroupEnd before a message from %s', (_name, nextMessage, expectedIsGroupEnd) => {
    const [row] = buildChatRows([buildMessage('2027-01-09T10:00'), nextMessage]);

    expect(row?.isGroupEnd).toBe(expectedIsGroupEnd);
  });
});
