import { listReviewCases } from '@/api/generated/sdk.gen';
import type { CaseKind } from '@/api/generated/types.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export const REVIEW_CASES_KEY = ['listReviewCases'];

export function useReviewCases(kind: CaseKind) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: [...REVIEW_CASES_KEY, kind],
    fetchPage: (cursor, signal) => listReviewCases({ client, query: { kind, cursor }, signal, throwOnError: true }),
  });
}
