import { useTranslation } from 'react-i18next';

import { ContactCard } from '@/components/directory/contact-card';
import { ContactToggleProvider } from '@/components/directory/contact-toggle-provider';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useSavedContacts } from '@/hooks/directory/use-saved-contacts';
import { useShareFacility } from '@/hooks/directory/use-share-facility';

export function SavedContactsScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const query = useSavedContacts();
  const { shareCards } = useShareFacility();
  const title = t('directory.savedContacts');
  const facilities = query.data?.items.map(({ facility }) => facility) ?? [];
  const hasContacts = facilities.length > 0;
  return (
    <Screen
      title={title}
      subtitle={hasContacts ? t('directory.contactCount', { count: facilities.length }) : undefined}
      offlineDetail={t('directory.offlineDetail')}
      action={
        hasContacts && (
          <IconButton icon="share" label={t('directory.shareAll')} onPress={() => shareCards(title, facilities)} />
        )
      }
    >
      <ContactToggleProvider>
        <QueryList
          query={query}
          getKey={({ id }) => id}
          renderItem={(contact) => <ContactCard contact={contact} />}
          estimatedItemSize={220}
          header={!isOnline && <LastSyncedText syncedAtMs={query.dataUpdatedAt} />}
          emptyState={
            <EmptyState
              illustration="house"
              title={t('directory.noContactsTitle')}
              message={t('directory.noContactsMessage')}
              action={{
                label: t('directory.browse'),
                onPress: () => openTab('Directory'),
              }}
            />
          }
        />
      </ContactToggleProvider>
    </Screen>
  );
}
