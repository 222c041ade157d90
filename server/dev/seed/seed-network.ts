import { subHours } from 'date-fns';
import { NetworkPost } from '../../src/network/network-post.entity.js';
import type { OwnedFacility, SeedContext } from './seed-context.js';
import { getCyclicItem } from './seed-facilities.js';

export async function seedNetwork({ manager, now, workspaces }: SeedContext): Promise<void> {
  const { casaMirasol, egretPointe, marlinCourt, others } = workspaces;
  const posts: [author: OwnedFacility, ageHours: number, text: string][] = [
    [
      egretPointe,
      1,
      'We now offer respite stays from three nights to a month, in furnished rooms on the ground floor. Happy to take referrals when your house is full.',
    ],
    [
      getCyclicItem(others, 0),
      5,
      'We finished our generator drill last week, and three things surprised us.\n\nThe transfer switch took longer than the vendor promised. The kitchen freezer was not on the backup circuit. And nobody on the night shift knew where the fuel key was kept.\n\nAll three are fixed. If you run a small home nearby and want to walk through our binder before storm season, send me a message.',
    ],
    [
      casaMirasol,
      27,
      'Six beds, home-cooked Cuban meals and a shaded patio. Our staff speak Spanish and English, and families are welcome at lunch any day.',
    ],
    [
      getCyclicItem(others, 1),
      50,
      'Our van has four free seats for the Thursday trip to the farmers market. Nearby homes are welcome to join and share the fuel.',
    ],
    [
      getCyclicItem(others, 2),
      76,
      'We have Creole-speaking caregivers on every shift. If a family asks for that and you cannot offer it, I would be glad to talk with them.',
    ],
    [
      egretPointe,
      120,
      'Our training room is free on Friday afternoons. Small homes can use it for staff in-services at no charge.',
    ],
    [
      getCyclicItem(others, 3),
      170,
      'Pets are welcome with us. We have a fenced garden and a neighbor who walks the dogs twice a day.',
    ],
    [
      marlinCourt,
      260,
      'Ofrecemos estancias de día de lunes a viernes, con almuerzo casero y música en vivo los miércoles.',
    ],
    [
      getCyclicItem(others, 4),
      400,
      'Our kitchen prepares halal and vegetarian menus, reviewed by a dietitian. Ask me if you would like her number.',
    ],
    [
      getCyclicItem(others, 5),
      900,
      'Looking for an inland home to pair with for evacuations. We can host up to eight people in return.',
    ],
  ];
  await manager.insert(
    NetworkPost,
    posts.map(([{ owner, workspace }, ageHours, text]) => ({
      authorId: owner.id,
      workspaceId: workspace.id,
      text,
      createdAt: subHours(now, ageHours),
    })),
  );
}
