import { useTranslation } from 'react-i18next';

import type { LibraryItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';

/** Shows when a paragraph that `item` cites has changed since its review. */
export function SourceChangedBadge({ item, className }: { item: LibraryItem; className?: string }) {
  const { t } = useTranslation();
  if (!item.content?.citations.some(({ isSourceChanged }) => isSourceChanged)) return null;
  return <Badge tone="warning" icon="warning" label={t('sources.changed')} className={className} />;
}
