import { useMutation } from '@tanstack/react-query';

import {
  closeRoomPostMutation,
  confirmRoomAvailabilityMutation,
  deleteRoomPostMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { createRoomPost, deleteRoomPost, updateRoomPost } from '@/api/generated/sdk.gen';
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
      if (postId) return updateRoomPost({ ...options, path: { postId }, body: terms });
      const body = { id, facilityId, ...terms };
      const response = await createRoomPost({ ...options, body });
      const storedValues = { ...response.data, facilityId: response.data.facility.id };
      if (Object.entries(body).every(([field, value]) => storedValues[field as keyof typeof body] === value))
        return response;
      // A retry returned the first attempt's post, which lacks what the user has edited since.
      await deleteRoomPost({ ...options, path: { postId: id } });
      return createRoomPost({ ...options, body });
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
