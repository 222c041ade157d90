import { useMutation } from '@tanstack/react-query';

import {
  closeRoomPostMutation,
  confirmRoomAvailabilityMutation,
  deleteRoomPostMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { createRoomPost, updateRoomPost } from '@/api/generated/sdk.gen';
import type { RoomTerms } from '@/api/generated/types.gen';
import { useClientId } from '@/hooks/common/use-client-id';
import { useApiClient } from '@/providers/api-provider';

/** Updates the post `postId`, or creates one without it. */
export function useSaveRoomPost(postId: string | undefined) {
  const client = useApiClient();
  const id = useClientId();
  const options = { client, throwOnError: true } as const;
  return useMutation({
    mutationFn: async ({ facilityId, ...terms }: RoomTerms & { facilityId: string }) => {
      if (!postId) {
        const { data: post } = await createRoomPost({ ...options, body: { id, facilityId, ...terms } });
        // A retry returns the first attempt's post, which lacks whatever the user has edited since.
        if (Object.entries(terms).every(([field, value]) => post[field as keyof RoomTerms] === value)) return;
      }
      await updateRoomPost({ ...options, path: { postId: postId ?? id }, body: terms });
    },
  });
}

export function useConfirmRoomAvailability() {
  return useMutation(confirmRoomAvailabilityMutation({ client: useApiClient() }));
}

export function useCloseRoomPost() {
  return useMutation(closeRoomPostMutation({ client: useApiClient() }));
}

export function useDeleteRoomPost() {
  return useMutation(deleteRoomPostMutation({ client: useApiClient() }));
}
