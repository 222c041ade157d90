import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { getClaimCaseQueryKey, listDecisionsQueryKey } from './generated/@tanstack/react-query.gen';
import { createQueryClient } from './query-client';

const CASE_KEY = getClaimCaseQueryKey({ path: { claimId: 'claim-1' } });

/** Runs a mutation that ends `claimId` while a query with `queryKey` is in use. */
async function runMutationWithQuery(queryKey: readonly unknown[]) {
  const queryClient = createQueryClient({ onMutationFailure: jest.fn(), onUnexpectedError: jest.fn() });
  const queryFn = jest.fn(() => 'refreshed');
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'initial', gcTime: Infinity });
  const unsubscribe = observer.subscribe(jest.fn());
  await new MutationObserver(queryClient, {
    mutationFn: () => Promise.resolve(),
    meta: { endedPathParameters: ['claimId'] },
    gcTime: Infinity,
  }).mutate();
  const { isStale } = observer.getCurrentResult();
  unsubscribe();
  return { requestCount: queryFn.mock.calls.length, isStale };
}

describe('a successful mutation', () => {
  it('refreshes a query that is in use', async () => {
    expect(await runMutationWithQuery(listDecisionsQueryKey())).toMatchObject({ requestCount: 1 });
  });

  it('only marks a query with an ended path parameter as stale', async () => {
    expect(await runMutationWithQuery(CASE_KEY)).toEqual({ requestCount: 0, isStale: true });
  });
});
