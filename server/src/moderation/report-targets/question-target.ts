import { IsNull } from 'typeorm';
import { Question } from '../../study/question.entity.js';
import type { ReportTarget } from './report-target.js';

export const questionTarget: ReportTarget = {
  async readContent(manager, id, reporter) {
    const question = await manager.findOneBy(Question, { id, retiredAt: IsNull() });
    if (!question || !(question.isFree || question.isSample || reporter.examPrepAccess)) return null;
    const choices = question.choices.map((choice, index) => `${index === question.answerIndex ? '✓' : '–'} ${choice}`);
    return { authorId: null, text: [question.stem, ...choices, question.explanation].join('\n') };
  },
  hideContent: (manager, id, now) => manager.update(Question, { id }, { retiredAt: now }),
};
