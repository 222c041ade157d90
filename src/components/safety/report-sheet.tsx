import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason, ReportTargetType } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSubmitReport } from '@/hooks/safety/use-submit-report';
import { showToast } from '@/stores/toast';

const REASONS_BY_TARGET_TYPE: Record<ReportTargetType, ReportReason[]> = {
  post: ['resident_information', 'misleading', 'spam', 'harassment', 'other'],
  room: ['unavailable', 'misleading', 'resident_information', 'spam', 'other'],
  message: ['harassment', 'spam', 'resident_information', 'other'],
  user: ['harassment', 'spam', 'impersonation', 'other'],
  assistant_answer: ['incorrect', 'unclear', 'offensive', 'other'],
  question: ['incorrect', 'unclear', 'other'],
};

interface ReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  targetType: ReportTargetType;
  targetId: string;
  onReported?: () => void;
}

function ReportForm({ onClose, targetType, targetId, onReported }: Omit<ReportSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const submitReport = useSubmitReport();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();

  function finishReport() {
    showToast(t('safety.reportSent'));
    onClose();
    onReported?.();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t(`safety.reportTitles.${targetType}`)}>
      <Text color="muted">{t(`safety.reportMessages.${targetType}`)}</Text>
      <View role="radiogroup">
        {REASONS_BY_TARGET_TYPE[targetType].map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            label={t(`safety.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <Button
        label={t('safety.sendReport')}
        isDisabled={!selectedReason}
        isBusy={submitReport.isPending}
        onPress={() => {
          if (!selectedReason) return;
          submitReport.mutate({ body: { targetType, targetId, reason: selectedReason } }, { onSuccess: finishReport });
        }}
      />
    </Sheet>
  );
}

/** Mounts the form only while open, so that each report starts without a reason. */
export function ReportSheet({ isOpen, ...formProps }: ReportSheetProps) {
  return isOpen ? <ReportForm {...formProps} /> : null;
}
