import type { Facility } from '../../src/directory/facility.entity.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { clock, getManager } from '../support/test-server.js';

/** Stores an open post without checking eligibility. Takes the result of createClaimedFacility. */
export function createRoomPost(
  { owner, facility }: { owner: User; facility: Facility },
  overrides: Partial<RoomPost> = {},
): Promise<RoomPost> {
  const post = getManager().create(RoomPost, {
    facilityId: facility.id,
    authorId: owner.id,
    roomType: 'private',
    count: 1,
    monthlyRate: 4000,
    availableFrom: clock.getToday(),
    notes: '',
    status: 'open',
    createdAt: clock.getNow(),
    updatedAt: clock.getNow(),
    ...overrides,
  });
  return getManager().save(post);
}
