import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FocusAreaSchema, ModeSchema } from '@/api/generated/schemas.gen';
import type { FocusArea, Mode } from '@/api/generated/types.gen';
import { ChoiceRow } from '@/components/ui/choice-row';
import { IconSquare } from '@/components/ui/icon-square';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { toggleItem } from '@/lib/toggle-item';

const CHOICE_ICONS: Record<Mode | FocusArea, { icon: IconName; tone: Tone }> = {
  owner: { icon: 'facility', tone: 'success' },
  consultant: { icon: 'work', tone: 'warning' },
  placement: { icon: 'bed', tone: 'info' },
  learning: { icon: 'study', tone: 'violet' },
  network: { icon: 'network', tone: 'success' },
  staff_training: { icon: 'training', tone: 'warning' },
  assistant: { icon: 'assistant', tone: 'info' },
};

export function ModeChoices({ value, onChange }: { value: Mode | null; onChange: (mode: Mode) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="gap-2.5">
      {ModeSchema.enum.map((mode) => (
        <ChoiceRow
          key={mode}
          role="radio"
          variant="card"
          label={t(`account.modes.${mode}.label`)}
          description={t(`account.modes.${mode}.description`)}
          leading={<IconSquare {...CHOICE_ICONS[mode]} />}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}

export function FocusChoices({ value, onChange }: { value: FocusArea[]; onChange: (focus: FocusArea[]) => void }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {FocusAreaSchema.enum.map((area) => (
        <ChoiceRow
          key={area}
          role="checkbox"
          variant="card"
          label={t(`account.focusAreas.${area}.label`)}
          description={t(`account.focusAreas.${area}.description`)}
          leading={<IconSquare {...CHOICE_ICONS[area]} />}
          isSelected={value.includes(area)}
          onPress={() => onChange(toggleItem(value, area))}
        />
      ))}
    </View>
  );
}
