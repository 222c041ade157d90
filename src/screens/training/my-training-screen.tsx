import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OwnAssignmentSections } from '@/components/training/own-assignment-sections';
import { IconButton } from '@/components/ui/icon-button';
import { RootScreen, Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/account/use-profile';
import { getFirstName } from '@/lib/person-name';

export function MyTrainingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('training.myTraining')}>
      <OwnAssignmentSections />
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
      <OwnAssignmentSections />
    </RootScreen>
  );
}
