import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RejectionSchema } from '@/api/generated/schemas.gen';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useRejectRequest } from '@/hooks/moderation/use-reject-request';
import type { RouteProps } from '@/navigation/route-params';

const formSchema = z.object({ reason: z.string().trim().min(1).max(RejectionSchema.properties.reason.maxLength) });

const COMMON_REASONS = {
  claim: ['unreadablePhoto', 'wrongLicense', 'noConnection'],
  license_check: ['noRenewal', 'recordCorrect'],
  listing_request: ['noConnection'],
} as const;

export function RejectRequestScreen({ route }: RouteProps<'RejectRequest'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, requestId, name } = route.params;
  const { mutate: rejectRequest, isPending, isSuccess } = useRejectRequest();
  const form = useSchemaForm(formSchema, { reason: '' });
  const commonReasons = COMMON_REASONS[kind].map((key) => t(`moderation.rejection.reasons.${key}`));

  // An effect, because the guard must first render without changes. The decided case below closes too.
  useEffect(() => {
    if (isSuccess) navigation.navigate('ReviewQueue', undefined, { pop: true });
  }, [isSuccess, navigation]);

  const submitForm = form.createSubmitHandler(({ reason }) => {
    rejectRequest({ body: { kind, requestId, reason } }, { onError: form.showFieldErrors });
  });

  return (
    <Screen
      title={t(`moderation.rejection.titles.${kind}`)}
      subtitle={name}
      offlineDetail={t('moderation.needsConnection')}
      footer={
        <Button variant="danger" label={t('moderation.rejection.submit')} isBusy={isPending} onPress={submitForm} />
      }
    >
      <ScrollContent isForm>
        <TextField
          control={form.control}
          name="reason"
          label={t('moderation.rejection.reason')}
          hint={t('moderation.rejection.reasonHint', { name })}
          multiline
        />
        <Section title={t('moderation.rejection.commonReasons')}>
          <RowGroup>
            {commonReasons.map((reason) => (
              <Touchable
                key={reason}
                className="min-h-11 justify-center py-3"
                onPress={() => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
              >
                <Text variant="detail" color="brand">
                  {reason}
                </Text>
              </Touchable>
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty && !isSuccess} isSaved={false} />
    </Screen>
  );
}
