import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportAction, ReportCase } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useResolveReport } from '@/hooks/moderation/use-resolve-report';

const BUTTON_VARIANTS = { dismiss: 'surface', hide: 'primary', suspend: 'danger' } as const;

export function ReportActions({ reportId, reportCase }: { reportId: string; reportCase: ReportCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolveReport = useResolveReport();
  const [chosenAction, setChosenAction] = useState<ReportAction | null>(null);
  if (reportCase.isOwnCase) return <Banner icon="lock" message={t('problems.own_case')} />;

  function closeSheet() {
    setChosenAction(null);
  }

  return (
    <ButtonRow>
      {reportCase.actions.map((action) => (
        <Button
          key={action}
          variant={BUTTON_VARIANTS[action]}
          className="grow"
          label={t(`moderation.actions.${action}.label`)}
          onPress={() => setChosenAction(action)}
        />
      ))}
      {chosenAction && (
        <ConfirmSheet
          isOpen
          onClose={closeSheet}
          title={t(`moderation.actions.${chosenAction}.title`, { name: reportCase.author?.displayName })}
          message={t(`moderation.actions.${chosenAction}.message`)}
          confirmLabel={t(`moderation.actions.${chosenAction}.confirm`)}
          isDestructive={chosenAction !== 'dismiss'}
          isBusy={resolveReport.isPending}
          onConfirm={() =>
            resolveReport.mutate(
              { path: { reportId }, body: { action: chosenAction } },
              { onSuccess: () => navigation.goBack(), onSettled: closeSheet },
            )
          }
        />
      )}
    </ButtonRow>
  );
}
