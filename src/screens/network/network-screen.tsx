import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { County, NetworkPost } from '@/api/generated/types.gen';
import { CountyFilterChip } from '@/components/directory/county-filter-chip';
import { MessagesButton } from '@/components/messages/messages-button';
import { PostCard } from '@/components/network/post-card';
import { PostMenu } from '@/components/network/post-menu';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterChipRow } from '@/components/ui/filter-chip';
import { QueryList } from '@/components/ui/query-list';
import { RootScreen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useNetworkPosts } from '@/hooks/network/use-network-posts';

export function NetworkScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [county, setCounty] = useState<County>();
  const [selectedPost, setSelectedPost] = useState<NetworkPost | null>(null);
  const posts = useNetworkPosts(county);
  const composeAction = { label: t('network.newPost'), onPress: () => navigation.navigate('ComposePost') };

  const emptyState = county ? (
    <EmptyState
      illustration="search"
      title={t('network.emptyCountyTitle', { county })}
      message={t('network.emptyCountyMessage')}
      action={{ label: t('network.showAllCounties'), onPress: () => setCounty(undefined) }}
    />
  ) : (
    <EmptyState
      illustration="people"
      title={t('network.emptyTitle')}
      message={t('network.emptyMessage')}
      action={composeAction}
    />
  );

  return (
    <RootScreen
      title={t('common.tabs.Network')}
      subtitle={t('network.subtitle')}
      offlineDetail={t('network.offline')}
      action={
        <>
          <MessagesButton />
          <Button {...composeAction} size="pill" icon="add" className="shrink" />
        </>
      }
    >
      <QueryList
        query={posts}
        getKey={({ id }) => id}
        renderItem={(post) => <PostCard post={post} onOpenMenu={() => setSelectedPost(post)} />}
        estimatedItemSize={260}
        header={
          <FilterChipRow>
            <CountyFilterChip value={county} onChange={setCounty} />
          </FilterChipRow>
        }
        skeleton={<CardsSkeleton cardCount={3} lineCount={4} />}
        emptyState={emptyState}
      />
      <PostMenu post={selectedPost} onClose={() => setSelectedPost(null)} />
    </RootScreen>
  );
}
