import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useAttentionItems } from '@/hooks/attention/use-attention-items';

export function AttentionButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAttentionItems().data?.items.length ?? 0;
  return (
    <IconButton
      icon="bell"
      label={count > 0 ? t('attention.buttonLabel', { count }) : t('attention.title')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Attention')}
    />
  );
}
