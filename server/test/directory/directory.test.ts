import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type {
  CountyCountList,
  DirectoryDownloadPage,
  DirectoryVersion,
} from '../../src/directory/directory.schemas.js';
import { Facility } from '../../src/directory/facility.entity.js';
import { buildSearchText, splitSearchWords } from '../../src/directory/search-text.js';
import { createFacility } from '../factories/facilities.js';
import { createUser } from '../factories/users.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function requestBody<Body>(path: string, parameters: object = {}): Promise<Body> {
  return (
    await createClient(await createUser())
      .get(path)
      .query(parameters)
  ).body as Body;
}

async function getVersion(): Promise<string> {
  return (await requestBody<DirectoryVersion>('/directory/version')).version;
}

function matchesOffline(searchText: string, query: string): boolean {
  return splitSearchWords(query).every((word) => ` ${searchText}`.includes(` ${word}`));
}

describe('facility detail', () => {
  it.each<[string, Partial<Facility>]>([
    ['licensed', { listedLicenseExpires: '2027-01-15' }],
    ['date_passed', { listedLicenseExpires: '2027-01-14' }],
    ['licensed', { listedLicenseExpires: '2027-01-14', verifiedLicenseExpires: '2027-06-01' }],
    ['renewal_in_review', { ahcaStatus: 'IN REVIEW', listedLicenseExpires: '2026-10-01' }],
    ['provisional', { ahcaStatus: 'PROVISIONAL' }],
    ['in_litigation', { ahcaStatus: 'IN LITIGATION', licenseStatus: 'unknown', listedLicenseExpires: '2026-10-01' }],
    ['closed', { ahcaStatus: 'CLOSED', licenseStatus: 'revoked' }],
    ['other', { ahcaStatus: 'PENDING', licenseStatus: 'unknown' }],
    ['not_listed', { isListed: false, licenseStatus: 'unknown' }],
  ])('shows the license as %s for %j', async (licenseDisplayCode, overrides) => {
    const { id } = await createFacility(overrides);

    expect(await requestBody(`/facilities/${id}`)).toMatchObject({ id, licenseDisplayCode });
  });

  it('shows verified specialties over listed ones, even when none were verified', async () => {
    const { id } = await createFacility({ listedSpecialties: ['ecc'], verifiedSpecialties: [] });

    expect(await requestBody(`/facilities/${id}`)).toMatchObject({ specialties: [] });
  });

  it('is a 404 for an unknown id', async () => {
    expect(await requestBody(`/facilities/${randomUUID()}`)).toMatchObject({ status: 404 });
  });
});

describe('counties', () => {
  it('lists all 67 with their listed facilities', async () => {
    await Promise.all([true, true, false].map((isListed) => createFacility({ county: 'Lee', isListed })));

    const { items } = await requestBody<CountyCountList>('/directory/counties');

    expect(items).toHaveLength(67);
    expect(items.filter(({ facilityCount }) => facilityCount > 0)).toEqual([{ county: 'Lee', facilityCount: 2 }]);
  });
});

describe('version', () => {
  it('changes with a license check', async () => {
    const { id } = await createFacility();
    const previousVersion = await getVersion();

    await getManager().update(Facility, { id }, { verifiedSpecialties: ['ecc'] });

    expect(await getVersion()).not.toBe(previousVersion);
  });

  it('stays the same overnight, even when a license date passes', async () => {
    await createFacility({ listedLicenseExpires: '2027-01-15' });
    const previousVersion = await getVersion();

    clock.advanceTime({ days: 1 });

    expect(await getVersion()).toBe(previousVersion);
  });

  it('changes when a transaction commits after a later one', async () => {
    const [first, second] = await Promise.all([createFacility(), createFacility()]);

    const intermediateVersion = await getManager().transaction(async (manager) => {
      await manager.update(Facility, { id: first.id }, { beds: 7 });
      await getManager().update(Facility, { id: second.id }, { beds: 8 });
      return getVersion();
    });

    expect(await getVersion()).not.toBe(intermediateVersion);
  });
});

describe('download', () => {
  it('gives every listed facility once, in pages of 500', async () => {
    const facility = await createFacility({ isListed: false });
    const copies = Array.from({ length: 501 }, () => ({
      ...facility,
      id: randomUUID(),
      ahcaFileNumber: randomUUID(),
      isListed: true,
    }));
    await getManager().insert(Facility, copies);

    const firstPage = await requestBody<DirectoryDownloadPage>('/directory/download');
    const lastPage = await requestBody<DirectoryDownloadPage>('/directory/download', { cursor: firstPage.nextCursor });

    expect(lastPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
    const downloadedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(downloadedIds).toEqual(copies.map(({ id }) => id).toSorted());
  });

  it.each([
    ['mary’s', "MARY'S HOME"],
    ['jose', 'San José ALF'],
    ['cariño', 'CARINO ALF'],
  ])('carries a search text in which a plain match finds %s', async (query, expectedName) => {
    await Promise.all(["MARY'S HOME", 'San José ALF', 'CARINO ALF'].map((name) => createFacility({ name })));

    const { items } = await requestBody<DirectoryDownloadPage>('/directory/download');

    expect(items.filter(({ searchText }) => matchesOffline(searchText, query))).toMatchObject([{ name: expectedName }]);
  });

  it('matches any name by its own words in reverse order', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        const searchText = buildSearchText({ name, city: 'Tampa', county: 'Lee', zip: '33614', licenseNumber: '1' });
        expect(matchesOffline(searchText, name.split(' ').toReversed().join(' '))).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
