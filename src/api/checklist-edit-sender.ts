import { listChecklistProgressOptions } from './generated/@tanstack/react-query.gen';
import { editChecklistItem } from './generated/sdk.gen';
import type { ChecklistEditRequest } from './generated/types.gen';
import type { EditSender } from './queued-edit';

export interface ChecklistEditPayload extends Pick<ChecklistEditRequest, 'change' | 'previousEditId'> {
  workspaceId: string;
  itemId: string;
}

export const sendChecklistEdit: EditSender<ChecklistEditPayload> = async (
  { workspaceId, itemId, ...edit },
  envelope,
  { client, updateStoredQuery },
) => {
  const { data: winner } = await editChecklistItem({
    client,
    path: { workspaceId, itemId },
    body: { ...envelope, ...edit },
  });
  await updateStoredQuery(listChecklistProgressOptions({ client, path: { workspaceId } }).queryKey, ({ items }) => ({
    items: [...items.filter((progress) => progress.itemId !== itemId), winner],
  }));
};
