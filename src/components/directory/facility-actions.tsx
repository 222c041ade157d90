import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useClaimState } from '@/hooks/claims/use-claim-state';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useOpenUrl } from '@/hooks/common/use-open-url';
import { useStartThread } from '@/hooks/messages/use-start-thread';

/** Call, and Message when another user owns the facility. */
export function FacilityActions({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isOnline = useIsOnline();
  const { startThread, isStarting } = useStartThread();
  const canMessage = useClaimState(facility.id).data?.owner === 'other';
  const { phone } = facility;
  return (
    <ButtonRow>
      <Button
        className="grow"
        icon="phone"
        label={t('common.call')}
        isDisabled={!phone}
        onPress={() => openUrl(`tel:${phone ?? ''}`)}
      />
      {canMessage && (
        <Button
          className="grow"
          variant="surface"
          icon="message"
          label={t('messages.message')}
          isBusy={isStarting}
          isDisabled={!isOnline}
          onPress={() => startThread({ sourceType: 'facility', sourceId: facility.id })}
        />
      )}
    </ButtonRow>
  );
}
