import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { IconSquare } from '@/components/ui/icon-square';
import { Sheet } from '@/components/ui/sheet';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useMemberships } from '@/hooks/members/use-memberships';
import { useSelectedMembership, useSelectWorkspace } from '@/hooks/members/use-selected-membership';

export function WorkspaceSwitcher({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const memberships = useMemberships().data?.items ?? [];
  const selectedMembership = useSelectedMembership();
  const selectWorkspace = useSelectWorkspace();

  function openDirectory() {
    onClose();
    openTab('Directory');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('workspaces.switcherTitle')}>
      <View role="radiogroup">
        {memberships.map(({ workspaceId, facility, role }) => (
          <ChoiceRow
            key={workspaceId}
            role="radio"
            label={facility.name}
            description={[facility.city, t(`common.roles.${role}`), t('workspaces.active')].join(' · ')}
            leading={<IconSquare icon="facility" />}
            isSelected={workspaceId === selectedMembership?.workspaceId}
            onPress={() => {
              selectWorkspace(workspaceId);
              onClose();
            }}
          />
        ))}
      </View>
      <Button variant="secondary" icon="add" label={t('workspaces.addFacility')} onPress={openDirectory} />
    </Sheet>
  );
}
