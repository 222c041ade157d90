import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { activateInvites, hasOnlyStaffInvites } from '../members/pending-invites.js';
import { hashEmail, Purchase } from '../users/purchase.entity.js';
import { User } from '../users/user.entity.js';
import { mapProfile } from '../users/users.schemas.js';
import type { CodeCheck, CodeCheckResult, SignInRequest, SignInResult } from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly signInCodesService: SignInCodesService,
    private readonly sessionsService: SessionsService,
    private readonly clock: Clock,
  ) {}

  /** Only the holder of the right code learns whether an account has the address. The code stays usable. */
  checkCode({ email, code }: CodeCheck): Promise<CodeCheckResult> {
    return this.signInCodesService.verifyCode(email, code, async (manager) => ({
      isRegistrationRequired: !(await manager.existsBy(User, { email })),
    }));
  }

  signIn(request: SignInRequest): Promise<SignInResult> {
    const { email, code, language } = request;
    return this.signInCodesService.redeemCode(email, code, async (manager) => {
      const user = (await manager.findOneBy(User, { email })) ?? (await this.createUser(manager, request));
      if (user.suspendedAt) throw new ConflictError('account_suspended', 'The account is suspended');

      const examPrepAccess = await manager.existsBy(Purchase, { emailHash: hashEmail(email), status: 'paid' });
      await manager.update(User, { id: user.id }, { examPrepAccess, language });
      if (!user.deletionRequestedAt) await activateInvites(manager, user);
      const token = await this.sessionsService.createSession(manager, user.id);
      return { token, profile: mapProfile({ ...user, examPrepAccess, language }) };
    });
  }

  private async createUser(manager: EntityManager, { email, registration }: SignInRequest): Promise<User> {
    if (!registration) throw new ConflictError('registration_required', 'registration is required for a new email');
    const user = manager.create(User, {
      email,
      displayName: registration.displayName,
      isCreatedFromStaffInvite: await hasOnlyStaffInvites(manager, email),
      createdAt: this.clock.getNow(),
    });
    return manager.save(user);
  }
}
