import type { AssistantAnswer, Conversation } from '@/api/generated/types.gen';

export function hasPendingTurn(conversation: Conversation | undefined): boolean {
  return conversation?.turns.at(-1)?.status === 'pending';
}

/** The key of a conversation's unsent question, and the prefix of the keys of its edited drafts. */
export function getConversationDraftKey(conversationId = 'new'): string {
  return `conversation/${conversationId}`;
}

export function getEditedDraftKey(conversationId: string, turnId: string): string {
  return `${getConversationDraftKey(conversationId)}/${turnId}`;
}

export function countBlanks(text: string): number {
  return text.match(/\[[^[\]\n]+\]/g)?.length ?? 0;
}

/** Returns the part of a library item's Markdown before its first heading. */
export function getIntroduction(body: string): string {
  return body.split(/^#+ /m)[0]?.trim() ?? '';
}

function removeMarkup(markdown: string): string {
  return markdown.replace(/\*\*|^#+ /gm, '');
}

/** Returns the answer as plain text with its sources, for the clipboard and the share sheet. */
export function formatAnswer({ modelText, guidance: [item], citations }: AssistantAnswer): string {
  const paragraphs = modelText ? [modelText] : [item?.summary ?? '', getIntroduction(item?.body ?? '')];
  const sources = citations.map(({ label, quote, isQuoteTruncated, officialUrl }, index) =>
    [label, index === 0 && quote && `“${quote}${isQuoteTruncated ? '…' : ''}”`, officialUrl].filter(Boolean).join('\n'),
  );
  return [...paragraphs.map(removeMarkup), ...sources].filter(Boolean).join('\n\n');
}
