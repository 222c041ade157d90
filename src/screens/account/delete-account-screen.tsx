import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DeletionBlocker } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconSquare } from '@/components/ui/icon-square';
import { QueryContent } from '@/components/ui/query-content';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useDeletionPlan, useRequestDeletion } from '@/hooks/account/use-deletion';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useIsOnline } from '@/hooks/common/use-is-online';

function TransferSection({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.deletion.transferTitle')}>
      <Banner tone="warning" icon="members" message={t('settings.deletion.transferMessage')} />
      <RowGroup>
        {blockers.map(({ workspaceId, facilityName }) => (
          <Row
            key={workspaceId}
            title={facilityName}
            subtitle={t('claims.transfer.title')}
            leading={<IconSquare icon="facility" />}
            onPress={() => navigation.navigate('TransferOwnership', { workspaceId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ConsequencesSection({ purgeDelayDays }: { purgeDelayDays: number }) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.deletion.whatHappens')}>
      <RowGroup>
        <Row
          title={t('settings.deletion.nowTitle')}
          subtitle={t('settings.deletion.nowText')}
          leading={<IconSquare icon="signOut" tone="warning" />}
        />
        <Row
          title={t('settings.deletion.laterTitle', { count: purgeDelayDays })}
          subtitle={t('settings.deletion.laterText')}
          leading={<IconSquare icon="delete" tone="danger" />}
        />
        <Row
          title={t('settings.deletion.cancelTitle')}
          subtitle={t('settings.deletion.cancelText')}
          leading={<IconSquare icon="refresh" />}
        />
      </RowGroup>
    </Section>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const plan = useDeletionPlan();
  const requestDeletion = useRequestDeletion();
  const confirmation = useDisclosure();
  const canDelete = isOnline && plan.data?.items.length === 0;

  function refreshPlan() {
    confirmation.close();
    void plan.refetch();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      offlineDetail={t('settings.deletion.offline')}
      footer={
        <Button
          variant="danger"
          label={t('settings.deletion.action')}
          isDisabled={!canDelete}
          onPress={confirmation.open}
        />
      }
    >
      <ScrollContent>
        <QueryContent query={plan} skeleton={<CardsSkeleton cardCount={3} />}>
          {({ items, purgeDelayDays }) => (
            <>
              {items.length > 0 && <TransferSection blockers={items} />}
              <ConsequencesSection purgeDelayDays={purgeDelayDays} />
              <ConfirmSheet
                isOpen={confirmation.isOpen}
                onClose={confirmation.close}
                title={t('settings.deletion.confirmTitle')}
                message={t('settings.deletion.confirmMessage', { count: purgeDelayDays })}
                confirmLabel={t('common.delete')}
                isBusy={requestDeletion.isPending}
                onConfirm={() => requestDeletion.mutate({}, { onError: refreshPlan })}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
