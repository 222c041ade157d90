import { getRecordingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useRecording(recordingId: string) {
  const client = useApiClient();
  return useStoredQuery(getRecordingOptions({ client, path: { recordingId } }));
}
