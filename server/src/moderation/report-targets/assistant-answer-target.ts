import { readTurns } from '../../assistant/read-turns.js';
import { Turn } from '../../assistant/turn.entity.js';
import type { ReportTarget } from './report-target.js';

export const assistantAnswerTarget: ReportTarget = {
  async readContent(manager, id, reporter) {
    const [turn] = reporter.aiEligible ? await readTurns(manager, reporter.id, { id }) : [];
    if (!turn?.answer) return null;
    const { modelText, draft, guidance, citations } = turn.answer;
    // Guidance is named by its title, because the moderator may lack its tier.
    const text = modelText ?? draft?.body ?? guidance.map(({ title }) => title).join('\n');
    return { authorId: null, text: [turn.question, text, citations.join(', ')].filter(Boolean).join('\n\n') };
  },
  hideContent: (manager, id) => manager.update(Turn, { id }, { status: 'hidden' }),
};
