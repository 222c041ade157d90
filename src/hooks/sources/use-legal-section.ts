import { useQuery } from '@tanstack/react-query';

import { getLegalSectionOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useLegalSection(citation: string) {
  const client = useApiClient();
  return useQuery(getLegalSectionOptions({ client, query: { citation } }));
}
