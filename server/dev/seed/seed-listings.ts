import { subDays } from 'date-fns';
import { ListingAccessRequest } from '../../src/listings/listing-access-request.entity.js';
import { Listing } from '../../src/listings/listing.entity.js';
import type { SaveListingRequest } from '../../src/listings/listings.schemas.js';
import type { OwnedFacility, SeedContext } from './seed-context.js';

async function seedListing(
  { manager, now }: SeedContext,
  { facility, owner }: OwnedFacility,
  content: SaveListingRequest,
): Promise<void> {
  const request = manager.create(ListingAccessRequest, {
    facilityId: facility.id,
    userId: owner.id,
    note: 'I am the owner.',
    status: 'approved',
    createdAt: subDays(now, 120),
    reviewedAt: subDays(now, 119),
  });
  const { id: accessRequestId } = await manager.save(request);
  await manager.insert(Listing, { ...content, facilityId: facility.id, accessRequestId, updatedAt: subDays(now, 12) });
}

export async function seedListings(context: SeedContext): Promise<void> {
  const { manager, now, users, workspaces } = context;
  await seedListing(context, workspaces.casaMirasol, {
    description:
      'A family-run home for six on a quiet street. Home-cooked meals, a shaded patio and staff awake all night.',
    phone: '3055550144',
    website: 'https://casamirasol.example',
    languages: ['english', 'spanish'],
    paymentTypes: ['private_pay', 'medicaid'],
  });
  await seedListing(context, workspaces.egretPointe, {
    description:
      'Studios and one-bedroom apartments around a garden courtyard, with a nurse on site every day. Small pets are welcome.',
    phone: '3055550188',
    website: 'https://egretpointe.example/tours',
    languages: ['english', 'spanish', 'haitian_creole'],
    paymentTypes: ['private_pay', 'long_term_care_insurance', 'veterans_benefits'],
  });
  const grant = { facilityId: workspaces.casaMirasol.facility.id, status: 'approved' as const };
  await manager.insert(ListingAccessRequest, [
    {
      ...grant,
      userId: users.manager.id,
      note: 'I manage Casa Mirasol.',
      createdAt: subDays(now, 61),
      reviewedAt: subDays(now, 60),
    },
    {
      ...grant,
      userId: users.consultant.id,
      note: 'I keep the website of Casa Mirasol.',
      createdAt: subDays(now, 31),
      reviewedAt: subDays(now, 30),
    },
    {
      facilityId: workspaces.mirasolGardens.facility.id,
      userId: users.owner.id,
      note: 'I own Mirasol Gardens and would like to add our languages and website.',
      status: 'pending',
      createdAt: subDays(now, 3),
    },
    {
      facilityId: workspaces.marlinCourt.facility.id,
      userId: users.consultant.id,
      note: 'I handle marketing for Marlin Court. The owner, Rosa Quintero, can confirm by phone.',
      status: 'pending',
      createdAt: subDays(now, 1),
    },
  ]);
}
