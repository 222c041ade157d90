import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

/** For a module, lesson or assignment that is missing from a list that did load. */
export function RemovedState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.failureTitles.not_found')}
      message={t('training.removedMessage')}
    />
  );
}
