import { useDraft } from '@/hooks/common/use-draft';

export function useThreadDraft(threadId: string) {
  return useDraft(`thread/${threadId}`);
}
