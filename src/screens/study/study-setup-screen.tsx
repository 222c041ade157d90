import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useQuiz } from '@/hooks/study/use-quiz';
import { useStartQuiz } from '@/hooks/study/use-start-quiz';
import { useStudyProgress } from '@/hooks/study/use-study-progress';
import { countScopeQuestions, sumTopicCounts, type SessionScope } from '@/lib/study-progress';
import type { RouteProps } from '@/navigation/route-params';

const QUESTION_COUNTS = ['10', '20', '40'] as const;

export function StudySetupScreen({ route }: RouteProps<'StudySetup'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const progress = useStudyProgress();
  const { quiz } = useQuiz('session');
  const { startQuiz, isStarting } = useStartQuiz();
  const [scope, setScope] = useState(route.params.scope);
  const [questionCount, setQuestionCount] = useState<(typeof QUESTION_COUNTS)[number]>('10');
  const topics = progress.data?.topics ?? [];
  const scopes: SessionScope[] = ['all', 'missed', ...topics.map(({ topic }) => topic)];
  const availableCount = countScopeQuestions(topics, scope);
  const { lockedCount } = sumTopicCounts(topics);
  const shortageKey = scope === 'missed' ? 'study.setup.fewerMissed' : 'study.setup.fewerOpen';

  function startSession() {
    startQuiz({ kind: 'session', query: { scope, questionCount } }, () =>
      navigation.dispatch(StackActions.replace('StudySession')),
    );
  }

  const footer = (
    <>
      {availableCount < Number(questionCount) && (
        <Text variant="detail" color="muted" aria-live="polite" maxScale={1.3} className="text-center">
          {availableCount === 0 ? t('study.noQuestions') : t(shortageKey, { count: availableCount })}
        </Text>
      )}
      <Button
        label={t('study.setup.start')}
        isBusy={isStarting}
        isDisabled={availableCount === 0 || !isOnline}
        onPress={startSession}
      />
    </>
  );

  return (
    <Screen
      title={t('study.setup.title')}
      subtitle={t(`study.topics.${scope}`)}
      offlineDetail={t('study.offlineStart')}
      footer={progress.data && footer}
    >
      <ScrollContent>
        <QueryContent query={progress}>
          {() => (
            <>
              {quiz?.isFinished === false && <Banner message={t('study.setup.replacesSession')} />}
              <Section title={t('study.setup.length')}>
                <SegmentedControl
                  options={QUESTION_COUNTS.map((value) => ({ value, label: value }))}
                  value={questionCount}
                  onChange={setQuestionCount}
                />
              </Section>
              <Section title={t('study.setup.topic')}>
                <View role="radiogroup">
                  <RowGroup>
                    {scopes.map((option) => (
                      <ChoiceRow
                        key={option}
                        role="radio"
                        label={t(`study.topics.${option}`)}
                        description={t('study.questionCount', { count: countScopeQuestions(topics, option) })}
                        isSelected={option === scope}
                        onPress={() => setScope(option)}
                      />
                    ))}
                  </RowGroup>
                </View>
              </Section>
              {lockedCount > 0 && (
                <Banner
                  tone="neutral"
                  icon="lock"
                  message={`${t('study.setup.lockedCount', { count: lockedCount })} ${t('study.accessHint')}`}
                />
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
