import { sendChecklistEdit, type ChecklistEditPayload } from './checklist-edit-sender';
import { sendLessonCompletion, type LessonCompletionPayload } from './lesson-completion-sender';
import type { EditEnvelope, EditSender, EditSenderContext } from './queued-edit';
import { sendStudyAttempts, type StudyAttemptsPayload } from './study-attempts-sender';

/** The payload of each kind of offline edit. Queued edits outlive app updates, so a change needs a store migration. */
export interface EditPayloads {
  checklist: ChecklistEditPayload;
  lessonCompletion: LessonCompletionPayload;
  studyAttempts: StudyAttemptsPayload;
}

export type EditKind = keyof EditPayloads;

const EDIT_SENDERS: { [Kind in EditKind]: EditSender<EditPayloads[Kind]> } = {
  checklist: sendChecklistEdit,
  lessonCompletion: sendLessonCompletion,
  studyAttempts: sendStudyAttempts,
};

export function sendEdit<Kind extends EditKind>(
  { kind, payload }: { kind: Kind; payload: EditPayloads[Kind] },
  envelope: EditEnvelope,
  context: EditSenderContext,
): Promise<void> {
  return EDIT_SENDERS[kind](payload, envelope, context);
}
