import { useQuery } from '@tanstack/react-query';

import {
  getOwnRoomPostOptions,
  listOwnRoomPostsQueryKey,
  listRoomPostsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { listOwnRoomPosts, listRoomPosts } from '@/api/generated/sdk.gen';
import type { County, RoomType } from '@/api/generated/types.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export interface RoomFilters {
  county?: County;
  roomType?: RoomType;
  maxRate?: number;
}

export function hasRoomFilters(filters: RoomFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function useRoomBoard(filters: RoomFilters) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listRoomPostsQueryKey({ client, query: filters }),
    fetchPage: (cursor, signal) => listRoomPosts({ client, query: { ...filters, cursor }, signal, throwOnError: true }),
    isStored: !hasRoomFilters(filters),
  });
}

export function useOwnRoomPosts() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listOwnRoomPostsQueryKey({ client }),
    fetchPage: (cursor, signal) => listOwnRoomPosts({ client, query: { cursor }, signal, throwOnError: true }),
    isStored: true,
  });
}

/** Never cached between visits: the editor takes its initial values from the first result. */
export function useOwnRoomPost(postId: string) {
  return useQuery({ ...getOwnRoomPostOptions({ client: useApiClient(), path: { postId } }), gcTime: 0 });
}
