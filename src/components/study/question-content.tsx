import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { StudyQuestion } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useContentPadding } from '@/hooks/common/use-content-padding';
import { useAppearance } from '@/providers/appearance-provider';
import { useDevice } from '@/providers/environment-context';

import { AnswerChoice } from './answer-choice';
import { AnswerExplanation } from './answer-explanation';

/** Longer stems get a smaller heading, so that the choices fit under them. */
const MAX_LARGE_STEM_LENGTH = 110;
/** The height of the choices that stays in view above the explanation. */
const EXPLANATION_TOP_MARGIN = 120;

interface QuestionContentProps {
  question: StudyQuestion;
  choiceIndex: number | undefined;
  /** When the correct choice and the explanation show. */
  reveal: 'after_answer' | 'always' | 'never';
  onChoose?: (choiceIndex: number) => void;
  /** Above the question, such as a progress bar. */
  header?: ReactNode;
}

/** A scrolling question with its choices. Give it the question's id as `key`, so that each one starts at the top. */
export function QuestionContent({ question, choiceIndex, reveal, onChoose, header }: QuestionContentProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { isMotionReduced } = useAppearance();
  const padding = useContentPadding();
  const scrollRef = useRef<ScrollView>(null);
  const isRevealed = reveal === 'always' || (reveal === 'after_answer' && choiceIndex !== undefined);

  function getVerdict(index: number) {
    if (!isRevealed) return undefined;
    if (index === question.answerIndex) return 'correct';
    return index === choiceIndex ? 'wrong' : undefined;
  }

  function handleChoice(index: number) {
    if (reveal === 'never') haptics.playSelection();
    else if (index === question.answerIndex) haptics.playSuccess();
    else haptics.playError();
    onChoose?.(index);
  }

  function scrollToExplanation(offsetY: number) {
    if (reveal !== 'after_answer') return;
    // The scroll view learns its new content size after this layout pass.
    requestAnimationFrame(() => {
      scrollRef.current?.scrollTo({ y: offsetY - EXPLANATION_TOP_MARGIN, animated: !isMotionReduced });
    });
  }

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={[padding, { gap: 12 }]}>
      {header}
      <Badge tone="violet" label={t(`study.topics.${question.topic}`)} className="mt-1 self-start" />
      <Text variant={question.stem.length > MAX_LARGE_STEM_LENGTH ? 'heading' : 'subtitle'} role="heading">
        {question.stem}
      </Text>
      <View role="radiogroup" className="gap-2.5">
        {question.choices.map((text, index) => (
          <AnswerChoice
            key={index}
            index={index}
            text={text}
            isSelected={index === choiceIndex}
            verdict={getVerdict(index)}
            onPress={isRevealed ? undefined : () => handleChoice(index)}
          />
        ))}
      </View>
      {isRevealed && (
        <View onLayout={({ nativeEvent }) => scrollToExplanation(nativeEvent.layout.y)}>
          <AnswerExplanation question={question} isCorrect={choiceIndex === question.answerIndex} />
        </View>
      )}
    </ScrollView>
  );
}
