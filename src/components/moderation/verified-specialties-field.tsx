import { useTranslation } from 'react-i18next';

import { SpecialtySchema } from '@/api/generated/schemas.gen';
import type { Specialty } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { toggleItem } from '@/lib/toggle-item';

interface VerifiedSpecialtiesFieldProps {
  recordedSpecialties: Specialty[] | null;
  /** Undefined leaves the record as it is; an empty array records that the facility has none. */
  value: Specialty[] | undefined;
  onChange: (specialties: Specialty[] | undefined) => void;
}

export function VerifiedSpecialtiesField({ recordedSpecialties, value, onChange }: VerifiedSpecialtiesFieldProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        title={t('moderation.license.recordSpecialties')}
        subtitle={t('moderation.license.recordSpecialtiesHint')}
        value={value !== undefined}
        onChange={(isOn) => onChange(isOn ? (recordedSpecialties ?? []) : undefined)}
      />
      {value &&
        SpecialtySchema.enum.map((specialty) => (
          <ChoiceRow
            key={specialty}
            role="checkbox"
            label={t(`directory.specialtyNames.${specialty}`)}
            isSelected={value.includes(specialty)}
            onPress={() => onChange(toggleItem(value, specialty))}
          />
        ))}
    </RowGroup>
  );
}
