import { recordStudyAttempts } from './generated/sdk.gen';
import type { RecordAttemptsRequest } from './generated/types.gen';
import type { EditSender } from './queued-edit';

export type StudyAttemptsPayload = Pick<RecordAttemptsRequest, 'answers'>;

export const sendStudyAttempts: EditSender<StudyAttemptsPayload> = async (payload, envelope, { client }) => {
  await recordStudyAttempts({ client, body: { ...envelope, ...payload } });
};
