import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Mode } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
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
  return (
    <HeroCard>
      <View className="gap-1 pt-1.5">
        <Text variant="heading" role="heading" color="on-accent">
          {t(`home.nextSteps.${mode}.title`)}
        </Text>
        <Text variant="detail" color="on-accent">
          {t(`home.nextSteps.${mode}.message`)}
        </Text>
      </View>
      <Button
        variant="dark"
        size="pill"
        className="self-start"
        label={t(`home.nextSteps.${mode}.action`)}
        onPress={() => navigation.navigate('Root', { screen: TABS_BY_MODE[mode] })}
      />
    </HeroCard>
  );
}
