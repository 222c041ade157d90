import { IsNull } from 'typeorm';
import { Question } from '../../study/question.entity.js';
import type { ReportTarget } from './report-target.js';

export const questionTarget: ReportTarget = {
  async readContent(manager, id, reporter) {
    const question = await manager.findOneBy(Question, { id, isHidden: false, retiredAt: IsNull() });
    if (!question || !(question.isFree || reporter.examPrepAccess)) return null;
    const choices = question.choices.map((choice, index) => `${index === question.answerIndex ? '✓' : '–'} ${choice}`);
    return { authorId: null, text: [question.stem, ...choices, question.explanation].join('\n') };
  },
  hideContent: (manager, id) => manager.update(Question, { id }, { isHidden: true }),
};
