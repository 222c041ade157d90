import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudyQuestion } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardSlice, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressCard } from '@/components/ui/progress-card';
import { QueryList } from '@/components/ui/query-list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { countCorrectAnswers, isAnsweredCorrectly, type Quiz, type QuizKind } from '@/lib/quiz';
import { getPercent, PASS_PERCENT } from '@/lib/study-progress';

import { AccuracyChart } from './accuracy-chart';

interface QuizResultsProps {
  kind: QuizKind;
  quiz: Quiz;
}

function TopicResults({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation();
  const bars = [...new Set(quiz.questions.map(({ topic }) => topic))].map((topic) => {
    const questions = quiz.questions.filter((question) => question.topic === topic);
    const correctCount = countCorrectAnswers(quiz, questions);
    const detail = t('study.results.score', { correctCount, total: questions.length });
    return { topic, detail, percent: getPercent(correctCount, questions.length) ?? 0 };
  });
  return <AccuracyChart bars={bars.sort((left, right) => left.percent - right.percent)} />;
}

function ReviewRow({ kind, quiz, question }: QuizResultsProps & { question: StudyQuestion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCorrect = isAnsweredCorrectly(quiz, question);
  const missedOutcome = question.id in quiz.choiceIndexes ? 'wrong' : 'unanswered';
  const outcomeLabel = t(`study.results.outcomes.${isCorrect ? 'correct' : missedOutcome}`);
  return (
    <Row
      title={question.stem}
      subtitle={`${outcomeLabel} · ${t(`study.topics.${question.topic}`)}`}
      leading={isCorrect ? <Icon name="checkCircle" color="success" /> : <Icon name="wrongCircle" color="danger" />}
      onPress={() => navigation.navigate('QuestionReview', { kind, questionId: question.id })}
    />
  );
}

/** The screen of a finished session or exam. */
export function QuizResults({ kind, quiz }: QuizResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<'missed' | 'all'>('missed');
  const total = quiz.questions.length;
  const missedQuestions = quiz.questions.filter((question) => !isAnsweredCorrectly(quiz, question));
  const correctCount = total - missedQuestions.length;
  const percent = getPercent(correctCount, total) ?? 0;
  const canFilter = correctCount > 0 && correctCount < total;
  const shownQuestions = canFilter && filter === 'missed' ? missedQuestions : quiz.questions;

  function renderQuestion(question: StudyQuestion) {
    const isLast = question === shownQuestions.at(-1);
    return (
      <CardSlice isFirst={question === shownQuestions[0]} isLast={isLast} className="px-4">
        <ReviewRow kind={kind} quiz={quiz} question={question} />
        {!isLast && <Divider />}
      </CardSlice>
    );
  }

  return (
    <Screen
      title={t(`study.results.titles.${kind}`)}
      backIcon="close"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryList
        query={{ data: { items: shownQuestions }, error: null, refetch: () => undefined }}
        getKey={({ id }) => id}
        renderItem={renderQuestion}
        isContiguous
        header={
          <>
            <ProgressCard
              fraction={percent / 100}
              title={t('study.results.score', { correctCount, total })}
              message={t(percent >= PASS_PERCENT ? 'study.results.passing' : 'study.results.failing', {
                percent: PASS_PERCENT,
              })}
            />
            {kind === 'exam' && (
              <>
                <Banner tone="neutral" message={t('study.exam.disclaimer')} />
                <TopicResults quiz={quiz} />
              </>
            )}
            <Section title={t('study.results.review')}>
              {canFilter && (
                <SegmentedControl
                  options={[
                    { value: 'missed', label: t('study.results.missed', { total: missedQuestions.length }) },
                    { value: 'all', label: t('study.results.all', { total }) },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              )}
            </Section>
          </>
        }
      />
    </Screen>
  );
}
