import { sendLessonCompletion, type LessonCompletionPayload } from './lesson-completion-sender';
import { sendChecklistEdit, type ChecklistEditPayload } from './checklist-edit-sender';
import type { EditEnvelope, EditSender, EditSenderContext } from './queued-edit';
import { sendStudyAttempts, type StudyAttemptsPayload } from './study-senders';

/** The payload of each kind of offline edit. Queued edits outlive app updates, so a change needs a store migration. */
export interface EditPayloads {
  // Library
  checklist: ChecklistEditPayload;
  // Training
  lessonCompletion: LessonCompletionPayload;
  // Study
  studyAttempts: StudyAttemptsPayload;
}

export type EditKind = keyof EditPayloads;

const EDIT_SENDERS: { [Kind in EditKind]: EditSender<EditPayloads[Kind]> } = {
  // Library
  checklist: sendChecklistEdit,
  // Training
  lessonCompletion: sendLessonCompletion,
  // Study
  studyAttempts: sendStudyAttempts,
};

export function sendEdit<Kind extends EditKind>(
  { kind, payload }: { kind: Kind; payload: EditPayloads[Kind] },
  envelope: EditEnvelope,
  context: EditSenderContext,
): Promise<void> {
  return EDIT_SENDERS[kind](payload, envelope, context);
}
