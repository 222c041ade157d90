import { useTranslation } from 'react-i18next';

import { NewRoomPostButton } from '@/components/rooms/new-room-post-button';
import { RoomEligibilityBanners } from '@/components/rooms/room-eligibility-banners';
import { RoomPostCard } from '@/components/rooms/room-post-card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useOwnRoomPosts } from '@/hooks/rooms/use-room-posts';

export function MyRoomPostsScreen() {
  const { t } = useTranslation();
  const posts = useOwnRoomPosts();
  return (
    <Screen title={t('rooms.myPosts')} offlineDetail={t('rooms.offline')} footer={<NewRoomPostButton />}>
      <QueryList
        query={posts}
        getKey={(post) => post.id}
        renderItem={(post) => <RoomPostCard post={post} />}
        estimatedItemSize={230}
        header={<RoomEligibilityBanners isExhaustive />}
        skeleton={<CardsSkeleton lineCount={3} />}
        emptyState={
          <EmptyState illustration="house" title={t('rooms.noOwnPostsTitle')} message={t('rooms.noOwnPostsMessage')} />
        }
      />
    </Screen>
  );
}
