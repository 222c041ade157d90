import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

export function TrainingNotice() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted">
      {t('training.notice')}
    </Text>
  );
}
