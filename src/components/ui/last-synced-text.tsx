import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/common/use-date-format';

import { Text } from './text';

/** `syncedAtMs` is a stored query's `dataUpdatedAt`, which is 0 before the first sync. */
export function LastSyncedText({ syncedAtMs }: { syncedAtMs: number }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  if (syncedAtMs === 0) return null;
  return (
    <Text variant="caption" color="muted" className="text-center">
      {t('common.lastSynced', { time: formatDate(new Date(syncedAtMs), 'dateTime') })}
    </Text>
  );
}
