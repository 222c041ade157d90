import type { EditEnvelope, EditSender, EditSenderContext } from './queued-edit';
import { sendStudyAttempts, type StudyAttemptsPayload } from './study-senders';

/** The payload of each kind of offline edit. Queued edits outlive app updates, so a change needs a store migration. */
export interface EditPayloads {
  none: object;
  // Library
  // Training
  // Study
  studyAttempts: StudyAttemptsPayload;
}

export type EditKind = keyof EditPayloads;

const EDIT_SENDERS: { [Kind in EditKind]: EditSender<EditPayloads[Kind]> } = {
  none: () => Promise.resolve(),
  // Library
  // Training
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
