import { useProfile } from '@/hooks/account/use-profile';
import { useProfileSync } from '@/hooks/account/use-profile-sync';
import { useGuestNotificationCleanup } from '@/hooks/reminders/use-notification-sync';
import { useSession } from '@/providers/session-provider';
import { DeletionPendingScreen } from '@/screens/account/deletion-pending-screen';
import { OnboardingScreen } from '@/screens/account/onboarding-screen';
import { TrainingOnlyScreen } from '@/screens/training/my-training-screen';

import { AccountTasks } from './account-tasks';
import { ACCOUNT_SCREENS, GUEST_SCREENS } from './area-screens';
import { DEEP_LINKS, TRAINING_ONLY_LINKS } from './deep-links';
import { StackNavigator } from './stack-navigator';
import { TabNavigator } from './tab-navigator';

/** Each layout has its own key, so that a change of layout starts from its first screen. */
function AccountNavigator() {
  useProfileSync();
  const profile = useProfile();

  if (profile.deletionRequestedAt) {
    return <StackNavigator key="deletion" screens={{ Root: () => DeletionPendingScreen }} />;
  }

  if (profile.isTrainingOnly) {
    const screens = { Root: () => TrainingOnlyScreen, ...ACCOUNT_SCREENS };
    return (
      <StackNavigator key="training-only" screens={screens} linking={TRAINING_ONLY_LINKS}>
        <AccountTasks />
      </StackNavigator>
    );
  }

  if (profile.mode === null) {
    return <StackNavigator key="onboarding" screens={{ Root: () => OnboardingScreen }} />;
  }

  return (
    <StackNavigator key="tabs" screens={{ Root: () => TabNavigator, ...ACCOUNT_SCREENS }} linking={DEEP_LINKS}>
      <AccountTasks />
    </StackNavigator>
  );
}

export function RootNavigator() {
  useGuestNotificationCleanup();
  const { account } = useSession();
  return account ? <AccountNavigator /> : <StackNavigator screens={GUEST_SCREENS} />;
}
