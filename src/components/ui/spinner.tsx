import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useAppearance } from '@/providers/appearance-provider';

export function Spinner({ color = 'brand' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
