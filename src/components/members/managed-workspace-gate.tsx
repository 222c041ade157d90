import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnMembership } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useMemberships } from '@/hooks/members/use-memberships';
import { useSelectedMembership } from '@/hooks/members/use-selected-membership';

import { WorkspaceSwitcher } from './workspace-switcher';

function NoFacilityState() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration="house"
      title={t('workspaces.noneTitle')}
      message={t('workspaces.noneMessage')}
      action={{
        label: t('workspaces.findFacility'),
        onPress: () => openTab('Directory'),
      }}
    />
  );
}

/** `staffMembership` is the selected membership when its role is staff, and null when nothing is selected. */
function SwitchFacilityState({ staffMembership }: { staffMembership: OwnMembership | null }) {
  const { t } = useTranslation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(staffMembership === null);
  const stateProps = staffMembership
    ? ({
        illustration: 'locked',
        title: t('common.failureTitles.forbidden'),
        message: t('workspaces.staffMessage', { name: staffMembership.facility.name }),
      } as const)
    : ({ illustration: 'house', title: t('workspaces.chooseTitle'), message: t('workspaces.chooseMessage') } as const);
  return (
    <>
      <EmptyState {...stateProps} action={{ label: t('workspaces.switch'), onPress: () => setIsSwitcherOpen(true) }} />
      <WorkspaceSwitcher isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}

interface ManagedWorkspaceGateProps {
  /** The title of the screen that shows in place of `children`. */
  title: string;
  children: (membership: OwnMembership) => ReactNode;
}

/** Renders a screen for the selected facility's owner or manager. Anyone else gets the switcher or the next step. */
export function ManagedWorkspaceGate({ title, children }: ManagedWorkspaceGateProps) {
  const memberships = useMemberships();
  const membership = useSelectedMembership();
  if (membership && membership.role !== 'staff') return children(membership);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryContent query={memberships}>
          {({ items }) =>
            items.length === 0 ? <NoFacilityState /> : <SwitchFacilityState staffMembership={membership} />
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
