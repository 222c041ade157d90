import { useTranslation } from 'react-i18next';

import type { RoomEligibility } from '@/api/generated/types.gen';
import { RoomPostEditor } from '@/components/rooms/room-post-editor';
import { QueryFallback, type QueryState } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useRoomEligibility } from '@/hooks/rooms/use-room-eligibility';
import { useOwnRoomPost } from '@/hooks/rooms/use-room-posts';
import type { RouteProps } from '@/navigation/route-params';

function EditorFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('rooms.post')} backIcon="close">
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}

function ExistingPostEditor({ eligibility, postId }: { eligibility: RoomEligibility; postId: string }) {
  const post = useOwnRoomPost(postId);
  return post.data ? (
    <RoomPostEditor eligibility={eligibility} initialPost={post.data} />
  ) : (
    <EditorFallback query={post} />
  );
}

export function RoomEditorScreen({ route }: RouteProps<'RoomEditor'>) {
  const eligibility = useRoomEligibility();
  if (!eligibility.data) return <EditorFallback query={eligibility} />;
  if (route.params) return <ExistingPostEditor eligibility={eligibility.data} postId={route.params.postId} />;
  return <RoomPostEditor eligibility={eligibility.data} />;
}
