import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ContactToggleProvider } from '@/components/directory/contact-toggle-provider';
import { FacilitySearchList } from '@/components/directory/facility-search-list';
import { IconButton } from '@/components/ui/icon-button';
import { RootScreen } from '@/components/ui/screen';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useListDate } from '@/hooks/directory/use-facility-search';

export function DirectoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const listAsOf = useListDate();
  return (
    <RootScreen
      title={t('common.tabs.Directory')}
      subtitle={listAsOf ? t('directory.listAsOf', { date: formatDate(listAsOf) }) : undefined}
      offlineDetail={t('directory.offlineDetail')}
      action={
        <IconButton
          icon="bookmark"
          label={t('directory.savedContacts')}
          onPress={() => navigation.navigate('SavedContacts')}
        />
      }
    >
      <ContactToggleProvider>
        <FacilitySearchList />
      </ContactToggleProvider>
    </RootScreen>
  );
}
