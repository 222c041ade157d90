import { applyDecorators, createParamDecorator, SetMetadata, type ExecutionContext } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { MemberRole, Membership } from '../members/membership.entity.js';
import type { Session } from './session.entity.js';

export const ACCESS_POLICY_KEY = Symbol('ACCESS_POLICY');

export type AccessPolicy =
  | 'public'
  /** Any session, including that of an account awaiting deletion. */
  | 'any_session'
  | 'signed_in'
  | 'moderator'
  | 'ai_eligible'
  /** An active membership with one of these roles, in the workspace of the path parameter `workspaceId`. */
  | { memberRoles: MemberRole[] };

export interface AuthenticatedRequest extends FastifyRequest<{ Params: { workspaceId?: string } }> {
  session?: Session;
  membership?: Membership;
}

/** Declares who may call a route, or every route of a controller. AccessGuard refuses a route without a policy. */
export function Access(policy: AccessPolicy) {
  const policyMetadata = SetMetadata(ACCESS_POLICY_KEY, policy);
  return policy === 'public' ? applyDecorators(policyMetadata) : applyDecorators(policyMetadata, ApiBearerAuth());
}

function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.switchToHttp().getRequest();
}

export const CurrentSession = createParamDecorator((_data, context) => getRequest(context).session);
export const CurrentUser = createParamDecorator((_data, context) => getRequest(context).session?.user);
export const CurrentMembership = createParamDecorator((_data, context) => getRequest(context).membership);
