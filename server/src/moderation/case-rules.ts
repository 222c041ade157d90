import type { EntityManager, EntityTarget, FindOptionsRelations, FindOptionsWhere } from 'typeorm';
import { Claim } from '../claims/claim.entity.js';
import { findFacilityOwner } from '../claims/facility-owner.js';
import type { FacilityRequest } from '../claims/facility-request-entity.js';
import { ConflictError, NotFoundError } from '../common/api-error.js';

export function assertNotOwnCase(isOwnCase: boolean): void {
  if (isOwnCase) throw new ConflictError('own_case', 'The moderator is a party to the case');
}

export function createAlreadyDecidedError(id: string): ConflictError {
  return new ConflictError('already_decided', `The case of ${id} is already decided`);
}

/** True when the moderator owns the facility or has a pending claim on it. */
export async function isPartyToFacility(manager: EntityManager, facilityId: string, moderatorId: string) {
  return (
    (await findFacilityOwner(manager, facilityId))?.id === moderatorId ||
    (await manager.existsBy(Claim, { facilityId, userId: moderatorId, status: 'pending' }))
  );
}

export async function isPartyToRequest(manager: EntityManager, request: FacilityRequest, moderatorId: string) {
  return request.userId === moderatorId || (await isPartyToFacility(manager, request.facilityId, moderatorId));
}

export async function loadRequest<Request extends FacilityRequest>(
  manager: EntityManager,
  entity: EntityTarget<Request>,
  id: string,
): Promise<Request> {
  const request = await manager.findOne(entity, {
    where: { id } as FindOptionsWhere<Request>,
    relations: { user: true, facility: true } as FindOptionsRelations<Request>,
  });
  if (!request) throw new NotFoundError('Request', id);
  return request;
}

/** Returns a pending request that `moderatorId` may decide. The caller holds the ownership lock. */
export async function loadDecidableRequest<Request extends FacilityRequest>(
  manager: EntityManager,
  entity: EntityTarget<Request>,
  id: string,
  moderatorId: string,
): Promise<Request> {
  const request = await loadRequest(manager, entity, id);
  if (request.status !== 'pending') throw createAlreadyDecidedError(id);
  assertNotOwnCase(await isPartyToRequest(manager, request, moderatorId));
  return request;
}
