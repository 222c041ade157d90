import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LibraryList } from '@/components/library/library-list';
import { LibraryToolbar } from '@/components/library/library-toolbar';
import { SurveySummaryButton } from '@/components/library/survey-summary-button';
import { Screen } from '@/components/ui/screen';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useLibrary } from '@/hooks/library/use-library';
import { useManagedMemberships, useSelectedManagedMembership } from '@/hooks/members/use-managed-memberships';
import { LIBRARY_SECTIONS } from '@/lib/library-rows';
import type { RouteProps } from '@/navigation/route-params';
import { useAppearance } from '@/providers/appearance-provider';

export function LibraryScreen({ route }: RouteProps<'Library'>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { isLargeText } = useAppearance();
  const { syncedAtMs } = useLibrary();
  const membership = useSelectedManagedMembership();
  const isManaging = useManagedMemberships().length > 0;
  // A deep link can carry any text as its section.
  const [chosenSection, setChosenSection] = useState(LIBRARY_SECTIONS.find((name) => name === route.params?.section));
  const [searchText, setSearchText] = useState<string | null>(null);
  const section = chosenSection ?? (isManaging ? 'checklist' : 'survey');
  const toolbar = (
    <LibraryToolbar
      section={section}
      onSectionChange={setChosenSection}
      searchText={searchText}
      onSearchChange={setSearchText}
    />
  );
  return (
    <Screen
      title={t('library.title')}
      subtitle={membership?.facility.name}
      action={membership && <SurveySummaryButton workspaceId={membership.workspaceId} />}
      offlineDetail={
        syncedAtMs ? t('library.syncedAt', { time: formatDate(new Date(syncedAtMs), 'dateTime') }) : undefined
      }
    >
      {!isLargeText && <View className="px-5 pb-2">{toolbar}</View>}
      <LibraryList
        key={searchText === null ? section : 'search'}
        section={section}
        searchText={searchText}
        header={isLargeText && toolbar}
      />
    </Screen>
  );
}
