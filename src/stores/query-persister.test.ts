import { notifyManager, QueryClient, QueryObserver, queryOptions } from '@tanstack/react-query';

import { openAccountStorage } from './account-storage';
import { createAccountPersister } from './query-persister';

it('notifies observers before updateStoredQuery resolves', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persister = createAccountPersister(await openAccountStorage('user-1', jest.fn()), queryClient);
  const options = queryOptions({ queryKey: ['count'], queryFn: () => 1, initialData: 1, enabled: false });
  const listener = jest.fn();
  // useQuery subscribes in the same way.
  new QueryObserver(queryClient, options).subscribe(notifyManager.batchCalls(listener));

  await persister.updateStoredQuery(options.queryKey, () => 2);

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ data: 2 }));
});
