import { useMutation } from '@tanstack/react-query';

import { exportAccount } from '@/api/generated/sdk.gen';
import { useShare } from '@/hooks/common/use-share';
import { useApiClient } from '@/providers/api-provider';

/** Downloads the user's data and opens the share sheet with it as a JSON file. */
export function useExportAccount() {
  const client = useApiClient();
  const { shareFile } = useShare();
  return useMutation({
    mutationFn: () => exportAccount({ client }),
    onSuccess: ({ data }) =>
      shareFile({ fileName: 'sabal-data.json', mimeType: 'application/json', content: JSON.stringify(data, null, 2) }),
    meta: { skipsInvalidation: true },
  });
}
