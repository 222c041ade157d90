import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { StudyQuestion } from '@/api/generated/types.gen';
import { CitationChips } from '@/components/sources/citation-chips';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function AnswerExplanation({ question, isCorrect }: { question: StudyQuestion; isCorrect: boolean }) {
  const { t } = useTranslation();
  const { choices, answerIndex, explanation, citations } = question;
  const heading = isCorrect ? t('study.correct') : t('study.answerIs', { answer: choices[answerIndex] });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  return (
    <Card className="gap-2">
      <Text variant="label" weight="bold" role="heading" color={isCorrect ? 'success' : 'text'}>
        {heading}
      </Text>
      <Text className="mb-1">{explanation}</Text>
      <CitationChips citations={citations} />
    </Card>
  );
}
