import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WorkspaceSwitcher } from '@/components/members/workspace-switcher';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useSelectedMembership } from '@/hooks/members/use-selected-membership';

import { ChecklistFigures } from './checklist-figures';
import { HeroCard } from './hero-card';

/** The hero of a facility member. Its title opens the switcher. */
export function FacilityHero() {
  const { t } = useTranslation();
  const membership = useSelectedMembership();
  const switcher = useDisclosure();
  const name = membership?.facility.name ?? t('workspaces.chooseTitle');
  const detail = membership
    ? [
        membership.facility.city,
        t('common.beds', { count: membership.facility.beds }),
        t(`common.roles.${membership.role}`),
      ].join(' · ')
    : t('workspaces.chooseMessage');

  return (
    <HeroCard>
      <Touchable
        aria-label={membership ? t('workspaces.switchFacility', { name }) : name}
        onPress={switcher.open}
        className="min-h-11 gap-0.5 pt-1.5"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="heading" color="on-accent" numberOfLines={3} className="shrink">
            {name}
          </Text>
          <Icon name="chevronDown" color="on-accent" />
        </View>
        <Text variant="caption" color="on-accent">
          {detail}
        </Text>
      </Touchable>
      <ChecklistFigures />
      <WorkspaceSwitcher isOpen={switcher.isOpen} onClose={switcher.close} />
    </HeroCard>
  );
}
