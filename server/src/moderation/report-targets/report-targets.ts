import type { ReportTargetType } from '../../reports/report.entity.js';
import { assistantAnswerTarget } from './assistant-answer-target.js';
import { messageTarget } from './message-target.js';
import { postTarget } from './post-target.js';
import { questionTarget } from './question-target.js';
import type { ReportTarget } from './report-target.js';
import { roomTarget } from './room-target.js';
import { userTarget } from './user-target.js';

export const REPORT_TARGETS: Record<ReportTargetType, ReportTarget> = {
  assistant_answer: assistantAnswerTarget,
  message: messageTarget,
  post: postTarget,
  question: questionTarget,
  room: roomTarget,
  user: userTarget,
};
