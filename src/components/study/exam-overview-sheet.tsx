import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { joinClassNames } from '@/lib/class-names';
import type { Quiz } from '@/lib/quiz';

interface ExamOverviewSheetProps {
  isOpen: boolean;
  onClose: () => void;
  quiz: Quiz;
  onShowQuestion: (index: number) => void;
  onFinish: () => void;
}

/** A grid of the exam's questions: answered ones are filled, and the rest are outlined. */
export function ExamOverviewSheet({ isOpen, onClose, quiz, onShowQuestion, onFinish }: ExamOverviewSheetProps) {
  const { t } = useTranslation();
  if (!isOpen) return null;
  return (
    <Sheet isOpen onClose={onClose} title={t('study.exam.overview')}>
      <Text color="muted">{t('study.exam.overviewMessage')}</Text>
      <Button
        variant="secondary"
        label={t('study.exam.finish')}
        onPress={() => {
          onClose();
          onFinish();
        }}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {quiz.questions.map(({ id }, index) => {
          const isAnswered = id in quiz.choiceIndexes;
          return (
            <Touchable
              key={id}
              aria-label={t(isAnswered ? 'study.exam.cellAnswered' : 'study.exam.cellUnanswered', {
                number: index + 1,
              })}
              onPress={() => {
                onClose();
                onShowQuestion(index);
              }}
              className={joinClassNames(
                'min-h-11 min-w-11 items-center justify-center rounded-xl px-1',
                isAnswered && 'bg-brand',
                index === quiz.currentIndex ? 'border-2 border-text' : 'border border-divider',
              )}
            >
              <Text variant="detail" weight="semibold" color={isAnswered ? 'surface' : 'text'} maxScale={1.3}>
                {index + 1}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
