import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormattedText } from '@/components/ui/formatted-text';
import { Text } from '@/components/ui/text';

export function NoSourceAnswer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text variant="heading">{t('assistant.noSourceTitle')}</Text>
      <FormattedText markdown={t('assistant.noSourceAdvice')} />
      <Button
        variant="secondary"
        size="small"
        icon="book"
        label={t('assistant.browseLibrary')}
        onPress={() => navigation.navigate('Library')}
      />
    </>
  );
}
