import { In, type EntityManager } from 'typeorm';
import { Question } from '../../study/question.entity.js';
import type { ImportProblem } from '../import-summary.js';
import type { ContentValues } from './read-content-directory.js';
import { hasValues } from './write-content-rows.js';

/**
 * Clears `isHidden` on each question whose values differ in `questions`, and returns a problem for each that stays
 * hidden. Call it before the rows are written.
 */
export async function restoreRevisedQuestions(
  manager: EntityManager,
  questions: ContentValues<Question>[],
): Promise<ImportProblem[]> {
  const valuesById = new Map(questions.map((values) => [values.id, values]));
  const revisedIds: string[] = [];
  const problems: ImportProblem[] = [];
  for (const question of await manager.findBy(Question, { isHidden: true, isImported: true })) {
    const values = valuesById.get(question.id);
    if (!values) continue;
    if (hasValues(question, values)) {
      const message = 'was hidden by a moderator, and stays hidden until its text or reviewedOn changes';
      problems.push({ location: `Question ${question.id}`, message });
    } else {
      revisedIds.push(question.id);
    }
  }
  await manager.update(Question, { id: In(revisedIds) }, { isHidden: false });
  return problems;
}
