import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpecialtyFilterSchema } from '@/api/generated/schemas.gen';
import type { SpecialtyFilter } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { FilterChip } from '@/components/ui/filter-chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { toggleItem } from '@/lib/toggle-item';

interface SpecialtyFilterChipProps {
  value: SpecialtyFilter[];
  onChange: (specialties: SpecialtyFilter[]) => void;
}

export function SpecialtyFilterChip({ value, onChange }: SpecialtyFilterChipProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const names = value.map((specialty) => t(`directory.specialtyShortNames.${specialty}`));
  return (
    <>
      <FilterChip
        label={t('directory.specialty')}
        valueLabel={names.length > 0 ? names.join(', ') : undefined}
        onPress={sheet.open}
        onClear={() => onChange([])}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('directory.specialtyTitle')}>
        <Text color="muted">{t('directory.specialtyMessage')}</Text>
        <View>
          {SpecialtyFilterSchema.enum.map((specialty) => (
            <ChoiceRow
              key={specialty}
              role="checkbox"
              label={t(`directory.specialtyNames.${specialty}`)}
              description={specialty === 'not_recorded' ? t('directory.notRecordedFilter') : undefined}
              isSelected={value.includes(specialty)}
              onPress={() => onChange(toggleItem(value, specialty))}
            />
          ))}
        </View>
        <Button label={t('common.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
