import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Mode } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePendingClaim } from '@/hooks/claims/use-pending-claim';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import type { TabParams } from '@/navigation/route-params';

import { HeroCard } from './hero-card';

const TABS_BY_MODE: Record<Mode, keyof TabParams> = {
  owner: 'Directory',
  consultant: 'Directory',
  placement: 'Rooms',
  learning: 'Study',
};

/** The hero of someone without a facility. */
export function NextStepHero({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const pendingClaim = usePendingClaim();
  const step = pendingClaim ? 'home.pendingClaim' : (`home.nextSteps.${mode}` as const);

  function openStep() {
    if (pendingClaim) navigation.navigate('MyClaims');
    else openTab(TABS_BY_MODE[mode]);
  }

  return (
    <HeroCard>
      <View className="gap-1 pt-1.5">
        <Text variant="heading" role="heading" color="on-accent">
          {t(`${step}.title`)}
        </Text>
        <Text variant="detail" color="on-accent">
          {t(`${step}.message`, { name: pendingClaim?.facility.name })}
        </Text>
      </View>
      <Button variant="dark" size="pill" className="self-start" label={t(`${step}.action`)} onPress={openStep} />
    </HeroCard>
  );
}
