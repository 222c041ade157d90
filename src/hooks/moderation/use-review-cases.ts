import { listReviewCasesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listReviewCases } from '@/api/generated/sdk.gen';
import type { CaseKind } from '@/api/generated/types.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export function useReviewCases(kind: CaseKind) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listReviewCasesQueryKey({ client, query: { kind } }),
    fetchPage: (cursor, signal) => listReviewCases({ client, query: { kind, cursor }, signal, throwOnError: true }),
  });
}
