import { subHours } from 'date-fns';
import { addToDate } from '../../src/common/calendar-date.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import type { OwnedFacility, SeedContext } from './seed-context.js';
import { getCyclicItem } from './seed-facilities.js';

type SeedPost = [roomType: RoomPost['roomType'], count: number, monthlyRate: number, ageDays: number, notes: string];

const OTHER_POSTS: SeedPost[] = [
  ['private', 2, 4800, 0, 'Bright corner rooms by the garden. Nurse on site five days a week.'],
  ['shared', 1, 2650, 1, 'Medicaid long-term care plans welcome. Women only.'],
  ['semi_private', 3, 3400, 3, 'Quiet street, screened porch and rides to appointments.'],
  ['private', 1, 0, 4, 'Secured memory care wing. The rate depends on the level of care.'],
  ['semi_private', 1, 2950, 6, 'Hablamos español y criollo. Comida casera todos los días.'],
  ['private', 4, 6200, 8, 'New studios with kitchenettes. Small pets are welcome.'],
  ['shared', 2, 2300, 11, ''],
  ['private', 1, 3900, 19, 'Respite stays of two weeks or more are fine too.'],
];

export async function seedRooms({ manager, now, today, workspaces }: SeedContext): Promise<void> {
  function buildPost(
    { facility, owner }: OwnedFacility,
    [roomType, count, monthlyRate, ageDays, notes]: SeedPost,
    overrides: Partial<RoomPost> = {},
  ) {
    const createdAt = subHours(now, ageDays * 24 + count);
    const availableFrom = addToDate(today, { days: ageDays % 3 === 2 ? 22 : -ageDays });
    const terms = { roomType, count, monthlyRate, availableFrom, notes, status: 'open' as const };
    return { ...terms, facilityId: facility.id, authorId: owner.id, createdAt, updatedAt: createdAt, ...overrides };
  }

  const { casaMirasol, mirasolGardens, egretPointe, marlinCourt, others } = workspaces;
  await manager.insert(RoomPost, [
    buildPost(egretPointe, ['private', 1, 5650, 2, 'Ground floor with a walk-in shower.']),
    buildPost(egretPointe, ['semi_private', 4, 4350, 9, 'Lake view, daily activities and therapy in the building.']),
    buildPost(mirasolGardens, [
      'shared',
      1,
      3100,
      5,
      'Shaded patio, home-cooked meals. Staff speak Spanish and English.',
    ]),
    buildPost(casaMirasol, ['private', 1, 4600, 16, 'Private bath and a window on the mango tree.']),
    buildPost(casaMirasol, ['shared', 1, 2900, 45, ''], { status: 'closed' }),
    // Stored as open. It reads as closed because the license date passed yesterday.
    buildPost(marlinCourt, ['private', 1, 3750, 7, 'Close to the bus line and two pharmacies.']),
    ...OTHER_POSTS.map((post, index) => buildPost(getCyclicItem(others, index), post)),
  ]);
}
