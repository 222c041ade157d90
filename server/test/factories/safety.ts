import type { ReportTargetType } from '../../src/reports/report.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { createClient } from '../support/test-server.js';
import type { TestUser } from './users.js';

export function blockUser(blocker: TestUser, blockedUser: User) {
  return createClient(blocker).put(`/blocks/${blockedUser.id}`).expect(204);
}

export function submitReport(reporter: TestUser, targetType: ReportTargetType, targetId: string) {
  return createClient(reporter).post('/reports').send({ targetType, targetId, reason: 'spam' });
}
