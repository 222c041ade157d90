import { getOwnTrainingOptions } from './generated/@tanstack/react-query.gen';
import { completeLesson } from './generated/sdk.gen';
import type { CompleteLessonData } from './generated/types.gen';
import type { EditSender } from './queued-edit';

export type LessonCompletionPayload = CompleteLessonData['path'];

export const sendLessonCompletion: EditSender<LessonCompletionPayload> = async (path, body, context) => {
  const { client, updateStoredQuery } = context;
  const { data } = await completeLesson({ client, path, body, throwOnError: true });
  await updateStoredQuery(getOwnTrainingOptions({ client }).queryKey, (training) => ({
    ...training,
    assignments: training.assignments.map((assignment) => (assignment.id === data.id ? data : assignment)),
  }));
};
