import { randomUUID } from 'node:crypto';
import type { Facility } from '../../src/directory/facility.entity.js';
import type { RoomPostPage } from '../../src/rooms/rooms.schemas.js';
import type { TestUser } from '../factories/users.js';
import { createClient } from '../support/test-server.js';

export const ROOM_TERMS = {
  roomType: 'semi_private',
  count: 2,
  monthlyRate: 4200,
  availableFrom: '2027-01-15',
  notes: '',
};

export function sendRoomPost({ owner, facility }: { owner: TestUser; facility: Facility }, overrides: object = {}) {
  return createClient(owner)
    .post('/room-posts')
    .send({ id: randomUUID(), facilityId: facility.id, ...ROOM_TERMS, ...overrides });
}

export async function getPage(user: TestUser, path: string, query: object = {}): Promise<RoomPostPage> {
  const response = await createClient(user).get(path).query(query).expect(200);
  return response.body as RoomPostPage;
}

export async function listBoardIds(user: TestUser, query: object = {}): Promise<string[]> {
  return (await getPage(user, '/room-posts', query)).items.map(({ id }) => id);
}
