import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useQueuedEditCount } from '@/hooks/common/use-edit-queue';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useShareSurveySummary } from '@/hooks/library/use-share-survey-summary';

function UnsentEditsBanner() {
  const { t } = useTranslation();
  const unsentCount = useQueuedEditCount();
  return unsentCount > 0 && <Banner tone="warning" icon="clock" message={t('library.summary.unsent')} />;
}

/** A header button that explains the survey summary and shares it as a PDF. For an owner or manager. */
export function SurveySummaryButton({ workspaceId }: { workspaceId: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isOnline = useIsOnline();
  const share = useShareSurveySummary(workspaceId);
  return (
    <>
      <IconButton icon="share" label={t('library.summary.open')} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('library.summary.title')}>
        <Text>{t('library.summary.message')}</Text>
        <Text variant="detail" color="muted">
          {t('library.summary.notice')}
        </Text>
        {!isOnline && <Banner tone="warning" icon="offline" message={t('library.summary.offline')} />}
        {isOnline && <UnsentEditsBanner />}
        <Button
          icon="share"
          label={t('library.summary.share')}
          isBusy={share.isPending}
          isDisabled={!isOnline}
          onPress={() => share.mutate(undefined, { onSuccess: sheet.close })}
        />
      </Sheet>
    </>
  );
}
