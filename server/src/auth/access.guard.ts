import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { EntityManager } from 'typeorm';
import { ApiError, ForbiddenError } from '../common/api-error.js';
import { idSchema } from '../common/schemas.js';
import { Membership, type MemberRole } from '../members/membership.entity.js';
import { ACCESS_POLICY_KEY, type AccessPolicy, type AuthenticatedRequest } from './access.decorators.js';
import type { Session } from './session.entity.js';
import { SessionsService } from './sessions.service.js';

/** The one global guard. It reads the session and the membership on every request, so a revocation applies at once. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
    private readonly manager: EntityManager,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const policy = this.reflector.getAllAndOverride<AccessPolicy | undefined>(ACCESS_POLICY_KEY, targets);
    if (!policy) throw new ForbiddenError('The route declares no access policy');
    if (policy === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    request.session = await this.requireSession(request);
    if (policy === 'any_session') return true;

    const { user } = request.session;
    if (user.deletionRequestedAt) throw new ApiError(403, 'deletion_pending', 'The account is awaiting deletion');
    if (policy === 'moderator' && user.role !== 'moderator') throw new ForbiddenError('role must be moderator');
    if (policy === 'ai_eligible' && !user.aiEligible) throw new ForbiddenError('aiEligible must be true');
    if (typeof policy === 'object') {
      request.membership = await this.requireMembership(user.id, request.params.workspaceId, policy.memberRoles);
    }
    return true;
  }

  private async requireSession(request: AuthenticatedRequest): Promise<Session> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await this.sessionsService.findSession(token) : null;
    if (!session) throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, expired or revoked');
    return session;
  }

  private async requireMembership(userId: string, workspaceParameter: unknown, roles: MemberRole[]) {
    const workspaceId = idSchema.safeParse(workspaceParameter).data;
    const membership =
      workspaceId && (await this.manager.findOneBy(Membership, { workspaceId, userId, status: 'active' }));
    if (!membership || !roles.includes(membership.role)) {
      throw new ForbiddenError(`workspaceId requires an active membership with role ${roles.join(' or ')}`);
    }
    return membership;
  }
}
