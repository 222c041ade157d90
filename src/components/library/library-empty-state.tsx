import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

interface LibraryEmptyStateProps {
  searchText: string | null;
  /** Given while a checklist filter is on. */
  onClearFilter?: () => void;
}

export function LibraryEmptyState({ searchText, onClearFilter }: LibraryEmptyStateProps) {
  const { t } = useTranslation();
  if (searchText !== null) {
    const title = t(searchText.trim() ? 'library.noMatches' : 'library.search');
    return <EmptyState illustration="search" title={title} message={t('library.searchHint')} />;
  }
  if (onClearFilter) {
    const action = { label: t('library.showAll'), onPress: onClearFilter };
    return (
      <EmptyState
        illustration="done"
        title={t('library.emptyTitle')}
        message={t('library.emptyFilter')}
        action={action}
      />
    );
  }
  return <EmptyState illustration="checklist" title={t('library.emptyTitle')} message={t('library.emptySection')} />;
}
