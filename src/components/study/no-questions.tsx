import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

/** The screen of a quiz without a question, as after the user has reported its only one. */
export function NoQuestions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('study.title')} backIcon="close">
      <ScrollContent>
        <EmptyState
          illustration="study"
          title={t('study.noQuestionsTitle')}
          message={t('study.noQuestions')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </ScrollContent>
    </Screen>
  );
}
