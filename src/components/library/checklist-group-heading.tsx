import { useTranslation } from 'react-i18next';

import type { LibraryItem } from '@/api/generated/types.gen';
import { Section } from '@/components/ui/section';
import { useDeferredQueuedEdits } from '@/hooks/common/use-edit-queue';
import type { DeriveChecklistState } from '@/hooks/library/use-checklist';
import { summarizeChecklist } from '@/lib/checklist-state';

interface ChecklistGroupHeadingProps {
  title: string;
  items: LibraryItem[];
  deriveState: DeriveChecklistState;
}

export function ChecklistGroupHeading({ title, items, deriveState }: ChecklistGroupHeadingProps) {
  const { t } = useTranslation();
  const edits = useDeferredQueuedEdits('checklist');
  const { doneCount, totalCount } = summarizeChecklist(items, (item) => deriveState(item, edits));
  return (
    <Section title={title} detail={totalCount > 0 ? t('library.groupCount', { doneCount, totalCount }) : undefined} />
  );
}
