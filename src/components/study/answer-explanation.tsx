import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { StudyQuestion } from '@/api/generated/types.gen';
import { CitationCard } from '@/components/sources/citation-card';
import { CitationChips } from '@/components/sources/citation-chips';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/common/use-is-online';

/** Offline the source reader may not open, so the quotes that came with the question replace the chips. */
export function AnswerExplanation({ question, isCorrect }: { question: StudyQuestion; isCorrect: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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
      {isOnline ? (
        <CitationChips citations={citations} />
      ) : (
        citations.map((citation) => <CitationCard key={citation.citation} citation={citation} />)
      )}
    </Card>
  );
}
