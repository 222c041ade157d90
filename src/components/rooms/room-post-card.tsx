import type { RoomPost } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { useProfile } from '@/hooks/account/use-profile';

import { OwnRoomPostActions } from './own-room-post-actions';
import { RoomContactActions } from './room-contact-actions';
import { RoomPostSummary } from './room-post-summary';

export function RoomPostCard({ post }: { post: RoomPost }) {
  const isOwn = useProfile().id === post.author.id;
  return (
    <Card className="gap-3">
      <RoomPostSummary post={post} />
      {isOwn ? <OwnRoomPostActions post={post} /> : <RoomContactActions post={post} />}
    </Card>
  );
}
