import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useManagedMemberships } from '@/hooks/members/use-managed-memberships';

/** Says how to start tracking progress, to someone who has no managed facility selected. */
export function NoWorkspaceBanner({ onOpenSwitcher }: { onOpenSwitcher: () => void }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isManaging = useManagedMemberships().length > 0;
  const action = isManaging
    ? { label: t('workspaces.chooseTitle'), onPress: onOpenSwitcher }
    : {
        label: t('workspaces.findFacility'),
        onPress: () => openTab('Directory'),
      };
  return (
    <Banner
      icon="facility"
      message={t(isManaging ? 'library.chooseToTrack' : 'library.claimToTrack')}
      action={action}
    />
  );
}
