import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { ActionSheet } from '@/components/ui/action-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useShareFacility } from '@/hooks/directory/use-share-facility';

export function ShareFacilitySheet({ facility, ...sheetProps }: Omit<SheetProps, 'title'> & { facility: Facility }) {
  const { t } = useTranslation();
  const { shareDetails, shareCards } = useShareFacility();
  return (
    <ActionSheet
      {...sheetProps}
      title={facility.name}
      actions={[
        {
          label: t('directory.shareText'),
          description: t('directory.shareTextDetail'),
          icon: 'share',
          onPress: () => shareDetails(facility),
        },
        {
          label: t('directory.shareCard'),
          description: t('directory.shareCardDetail'),
          icon: 'contact',
          onPress: () => shareCards(facility.name, [facility]),
        },
      ]}
    />
  );
}
