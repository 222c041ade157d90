import { listNetworkPostsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listNetworkPosts } from '@/api/generated/sdk.gen';
import type { County } from '@/api/generated/types.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export function useNetworkPosts(county: County | undefined) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listNetworkPostsQueryKey({ client, query: { county } }),
    fetchPage: (cursor, signal) => listNetworkPosts({ client, signal, query: { county, cursor } }),
    isStored: county === undefined,
  });
}
