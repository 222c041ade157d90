import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LicenseCheckRequestSchema } from '@/api/generated/schemas.gen';
import type { ClaimState } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/ui/query-screen';
import { ReviewStatus } from '@/components/claims/review-status';
import { StateRecord } from '@/components/claims/state-record';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useClaimState } from '@/hooks/claims/use-claim-state';
import { useRequestLicenseCheck } from '@/hooks/claims/use-request-license-check';
import { useRequestId } from '@/hooks/common/use-request-id';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import type { RouteProps } from '@/navigation/route-params';

const formSchema = z.object({ note: z.string().trim().max(LicenseCheckRequestSchema.properties.note.maxLength) });

function LicenseCheckForm({ facility, licenseCheck }: ClaimState) {
  const { t } = useTranslation();
  const addRequestId = useRequestId();
  const isOnline = useIsOnline();
  const requestCheck = useRequestLicenseCheck();
  const form = useSchemaForm(formSchema, { note: '' });
  const canRequest = licenseCheck?.status !== 'pending';

  const submitForm = form.createSubmitHandler(({ note }) => {
    requestCheck.mutate({ body: addRequestId({ facilityId: facility.id, note }) }, { onError: form.showFieldErrors });
  });

  return (
    <Screen
      title={t('claims.licenseCheck.title')}
      subtitle={facility.name}
      offlineDetail={t('claims.needsConnection')}
      footer={
        canRequest && (
          <Button
            label={t('claims.licenseCheck.submit')}
            isBusy={requestCheck.isPending}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        )
      }
    >
      <ScrollContent>
        {licenseCheck ? (
          <Card className="gap-3">
            <Text variant="label" role="heading">
              {t('claims.licenseCheck.latest')}
            </Text>
            <ReviewStatus review={licenseCheck} />
          </Card>
        ) : (
          <Text color="muted">{t('claims.licenseCheck.intro')}</Text>
        )}
        <StateRecord facility={facility} />
        {canRequest && (
          <TextField
            control={form.control}
            name="note"
            label={t('claims.licenseCheck.note')}
            hint={t('claims.licenseCheck.noteHint')}
            multiline
          />
        )}
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty && !requestCheck.isSuccess} isSaved={false} />
    </Screen>
  );
}

function ClaimRequiredScreen({ facilityId }: { facilityId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('claims.licenseCheck.title')}>
      <ScrollContent>
        <EmptyState
          illustration="locked"
          title={t('claims.licenseCheck.lockedTitle')}
          message={t('claims.licenseCheck.lockedMessage')}
          action={{
            label: t('claims.licenseCheck.openFacility'),
            onPress: () => navigation.navigate('FacilityDetail', { facilityId }, { pop: true }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function LicenseCheckScreen({ route }: RouteProps<'LicenseCheck'>) {
  const { t } = useTranslation();
  const { facilityId } = route.params;
  const query = useClaimState(facilityId);
  return (
    <QueryScreen title={t('claims.licenseCheck.title')} query={query}>
      {(claimState) =>
        claimState.claim?.status === 'confirmed' ? (
          // The key gives each request an empty form and a new client id.
          <LicenseCheckForm key={claimState.licenseCheck?.id} {...claimState} />
        ) : (
          <ClaimRequiredScreen facilityId={facilityId} />
        )
      }
    </QueryScreen>
  );
}
