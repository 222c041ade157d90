import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createApiClient } from '@/api/api-client';
import type { Client } from '@/api/generated/client';
import { createQueryClient } from '@/api/query-client';
import type { Device } from '@/device/device';
import { translateFailure } from '@/locales/i18n';
import { showToast } from '@/stores/toast';

import { useEnvironment } from './environment-context';
import { createRequiredContext } from './required-context';

const [ApiClientContext, useApiClient] = createRequiredContext<Client>('ApiProvider');
export { useApiClient };

export function createAppQueryClient({ crashReporter }: Device): QueryClient {
  return createQueryClient({
    onMutationFailure: ({ code }) => {
      showToast(translateFailure(code), 'danger');
    },
    onUnexpectedError: crashReporter.recordError,
  });
}

interface ApiProviderProps {
  client: Client;
  queryClient: QueryClient;
  children: ReactNode;
}

export function ApiProvider({ client, queryClient, children }: ApiProviderProps) {
  useEffect(
    () => () => {
      queryClient.clear();
    },
    [queryClient],
  );
  return (
    <ApiClientContext value={client}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiClientContext>
  );
}

export function GuestApiProvider({ children }: { children: ReactNode }) {
  const { apiUrl, device } = useEnvironment();
  const [clients] = useState(() => ({ client: createApiClient(apiUrl), queryClient: createAppQueryClient(device) }));
  return <ApiProvider {...clients}>{children}</ApiProvider>;
}
