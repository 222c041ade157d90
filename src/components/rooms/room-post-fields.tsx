import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomTermsSchema, RoomTypeSchema } from '@/api/generated/schemas.gen';
import type { RoomEligibility, RoomPost } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { CharacterCounter } from '@/components/ui/character-counter';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { listEligibleFacilities } from '@/hooks/rooms/use-room-eligibility';
import type { useRoomPostForm } from '@/hooks/rooms/use-room-post-form';

interface RoomPostFieldsProps {
  control: ReturnType<typeof useRoomPostForm>['control'];
  eligibility: RoomEligibility;
  /** The post being edited, whose facility is fixed. */
  post: RoomPost | undefined;
}

function FacilityField({ control, eligibility, post }: RoomPostFieldsProps) {
  const { t } = useTranslation();
  const facilityId = useWatch({ control, name: 'facilityId' });
  const facilities = listEligibleFacilities(eligibility);
  const facility = post?.facility ?? facilities.find(({ id }) => id === facilityId);
  const licenseNotice = facility && t('common.licenseNotice', { licenseNumber: facility.licenseNumber });
  if (post) {
    return (
      <RowGroup>
        <Row title={post.facility.name} subtitle={licenseNotice} leading={<IconSquare icon="facility" />} />
      </RowGroup>
    );
  }
  return (
    <Controller
      control={control}
      name="facilityId"
      render={({ field, fieldState }) => (
        <SelectField
          label={t('rooms.facility')}
          hint={licenseNotice}
          options={facilities.map(({ id, name, city }) => ({ value: id, label: name, description: city }))}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export function RoomPostFields({ control, eligibility, post }: RoomPostFieldsProps) {
  const { t } = useTranslation();
  const notes = useWatch({ control, name: 'notes' });
  const roomTypeOptions = RoomTypeSchema.enum.map((value) => ({ value, label: t(`rooms.roomTypes.${value}`) }));
  return (
    <>
      <FacilityField control={control} eligibility={eligibility} post={post} />
      <Controller
        control={control}
        name="roomType"
        render={({ field }) => (
          <Field label={t('rooms.roomType')}>
            <SegmentedControl options={roomTypeOptions} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <TextField control={control} name="count" label={t('rooms.count')} inputMode="numeric" selectTextOnFocus />
      <TextField
        control={control}
        name="monthlyRate"
        label={t('rooms.monthlyRate')}
        hint={t('rooms.rateHint')}
        inputMode="numeric"
        leading={<Text color="muted">$</Text>}
      />
      <Controller
        control={control}
        name="availableFrom"
        render={({ field, fieldState }) => (
          <DateField
            label={t('rooms.availableFrom')}
            minimumDate={eligibility.today}
            maximumDate={eligibility.maxAvailableFrom}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <View className="gap-1">
        <TextField
          control={control}
          name="notes"
          label={t('rooms.notes')}
          hint={t('rooms.notesHint')}
          placeholder={t('rooms.notesPlaceholder')}
          multiline
        />
        <CharacterCounter length={notes.trim().length} maxLength={RoomTermsSchema.properties.notes.maxLength} />
      </View>
    </>
  );
}
