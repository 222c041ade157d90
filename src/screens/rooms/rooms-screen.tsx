import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewRoomPostButton } from '@/components/rooms/new-room-post-button';
import { RoomEligibilityBanners } from '@/components/rooms/room-eligibility-banners';
import { RoomFilterChips } from '@/components/rooms/room-filter-chips';
import { RoomPostCard } from '@/components/rooms/room-post-card';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { QueryList } from '@/components/ui/query-list';
import { Row } from '@/components/ui/row';
import { RootScreen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { hasRoomFilters, useOwnRoomPosts, useRoomBoard, type RoomFilters } from '@/hooks/rooms/use-room-posts';

function OwnPostsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = useOwnRoomPosts().data?.items ?? [];
  if (posts.length === 0) return null;
  const openCount = posts.filter(({ status }) => status === 'open').length;
  return (
    <RowGroup>
      <Row
        title={t('rooms.myPosts')}
        subtitle={openCount > 0 ? t('rooms.openCount', { count: openCount }) : t('rooms.allClosed')}
        leading={<IconSquare icon="bed" />}
        onPress={() => navigation.navigate('MyRoomPosts')}
      />
    </RowGroup>
  );
}

function EmptyBoard({ filters, onClear }: { filters: RoomFilters; onClear: () => void }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (!hasRoomFilters(filters)) {
    const action = {
      label: t('rooms.openDirectory'),
      onPress: () => openTab('Directory'),
    };
    return (
      <EmptyState
        illustration="house"
        title={t('rooms.emptyTitle')}
        message={t('rooms.emptyMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="house"
      title={filters.county ? t('rooms.noMatchInCounty', { county: filters.county }) : t('rooms.noMatchTitle')}
      message={t('rooms.noMatchMessage')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}

export function RoomsScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<RoomFilters>({});
  const posts = useRoomBoard(filters);
  return (
    <RootScreen
      title={t('common.tabs.Rooms')}
      subtitle={t('rooms.subtitle')}
      offlineDetail={t('rooms.offline')}
      action={<NewRoomPostButton size="pill" />}
    >
      <QueryList
        query={posts}
        getKey={(post) => post.id}
        renderItem={(post) => <RoomPostCard post={post} />}
        estimatedItemSize={230}
        header={
          <>
            <RoomEligibilityBanners />
            <OwnPostsLink />
            <RoomFilterChips filters={filters} onChange={setFilters} />
          </>
        }
        skeleton={<CardsSkeleton lineCount={3} />}
        emptyState={<EmptyBoard filters={filters} onClear={() => setFilters({})} />}
      />
    </RootScreen>
  );
}
