import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { JoinedFacilities } from '@/components/members/joined-facilities';
import { OwnAssignmentSections } from '@/components/training/own-assignment-sections';
import { TrainingNotice } from '@/components/training/training-notice';
import { IconButton } from '@/components/ui/icon-button';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryContent } from '@/components/ui/query-content';
import { RootScreen, Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useProfile } from '@/hooks/account/use-profile';
import { useOwnTraining } from '@/hooks/training/use-own-training';
import { getFirstName } from '@/lib/person-name';

function MyTrainingContent() {
  const training = useOwnTraining();
  return (
    <ScrollContent>
      <QueryContent query={training}>
        {({ assignments }) => <OwnAssignmentSections assignments={assignments} />}
      </QueryContent>
      <JoinedFacilities />
      <TrainingNotice />
      <LastSyncedText syncedAtMs={training.dataUpdatedAt} />
    </ScrollContent>
  );
}

export function MyTrainingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('training.myTraining')}>
      <MyTrainingContent />
    </Screen>
  );
}

/** The first screen of an account that a staff invite created. */
export function TrainingOnlyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useProfile();
  return (
    <RootScreen
      title={t('training.myTraining')}
      subtitle={t('home.greeting', { name: getFirstName(displayName) })}
      action={
        <IconButton icon="settings" label={t('account.settings')} onPress={() => navigation.navigate('Settings')} />
      }
    >
      <MyTrainingContent />
    </RootScreen>
  );
}
