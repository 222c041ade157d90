import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/safety/report-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useRemoveQuestion } from '@/hooks/study/use-quiz';

export function ReportQuestionButton({ questionId, onReported }: { questionId: string; onReported?: () => void }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const removeQuestion = useRemoveQuestion();
  return (
    <>
      <IconButton icon="flag" label={t('safety.reportTitles.question')} onPress={sheet.open} />
      <ReportSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        targetType="question"
        targetId={questionId}
        onReported={() => {
          onReported?.();
          removeQuestion(questionId);
        }}
      />
    </>
  );
}
