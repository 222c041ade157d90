import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { RootScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useCancelDeletion, useDeletionPlan } from '@/hooks/account/use-deletion';
import { useProfile } from '@/hooks/account/use-profile';
import { useSignOut } from '@/hooks/auth/use-sign-out';
import { useDateFormat } from '@/hooks/common/use-date-format';

/** The only screen of an account that signs in while awaiting deletion. */
export function DeletionPendingScreen() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { deletionRequestedAt } = useProfile();
  const plan = useDeletionPlan();
  const cancelDeletion = useCancelDeletion();
  const signOut = useSignOut();

  return (
    <RootScreen
      title="Sabal"
      footer={
        <>
          <Button
            label={t('settings.deletion.keep')}
            isBusy={cancelDeletion.isPending}
            onPress={() => cancelDeletion.mutate({})}
          />
          <Button variant="surface" label={t('account.signOut')} onPress={() => signOut.mutate('here')} />
        </>
      }
    >
      <ScrollContent>
        <QueryContent query={plan} skeleton={<CardsSkeleton cardCount={1} />}>
          {({ purgeDelayDays }) =>
            deletionRequestedAt && (
              <EmptyState
                illustration="house"
                title={t('settings.deletion.pendingTitle')}
                message={t('settings.deletion.pendingMessage', {
                  date: formatDate(addDays(deletionRequestedAt, purgeDelayDays), 'long'),
                })}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </RootScreen>
  );
}
