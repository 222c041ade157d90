import { describe, expect, it } from 'vitest';
import type { FacilitySearchResult } from '../../src/directory/directory.schemas.js';
import { Facility } from '../../src/directory/facility.entity.js';
import { createFacility } from '../factories/facilities.js';
import { createUser } from '../factories/users.js';
import { createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function createFacilities(...facilities: Partial<Facility>[]): Promise<void> {
  await Promise.all(facilities.map((overrides) => createFacility(overrides)));
}

async function requestSearch(parameters: object) {
  return createClient(await createUser())
    .get('/facilities')
    .query(parameters);
}

async function searchFacilities(parameters: object): Promise<FacilitySearchResult> {
  return (await requestSearch(parameters)).body as FacilitySearchResult;
}

async function searchNames(parameters: object): Promise<string[]> {
  return (await searchFacilities(parameters)).items.map(({ name }) => name);
}

describe('matching', () => {
  it.each([
    ['mary’s', "MARY'S HOME"],
    ['jose', 'San José ALF'],
    ['cariño', 'CARINO ALF'],
  ])('finds %s regardless of case, accents and apostrophes', async (query, expectedName) => {
    await createFacilities({ name: "MARY'S HOME" }, { name: 'San José ALF' }, { name: 'CARINO ALF' });

    expect(await searchFacilities({ query })).toMatchObject({ items: [{ name: expectedName }], isApproximate: false });
  });

  it.each([
    'saint anne',
    'Ft. Walton Bch',
    'okaloosa',
    '32547',
    '4471',
    'walton anne',
    'ann',
    'anne assisted living 2',
  ])('matches %s exactly', async (query) => {
    const location = { city: 'Fort Walton Beach', county: 'Okaloosa', zip: '32547-1200' };
    await createFacilities({ name: 'St. Anne ALF II', licenseNumber: '4471', ...location }, { name: 'Joanne House' });

    const result = await searchFacilities({ query });

    expect(result).toMatchObject({ items: [{ name: 'St. Anne ALF II' }], isApproximate: false });
  });

  it.each(['Dade', 'Miami-Dade'])('finds the county Miami-Dade as %s', async (query) => {
    await createFacilities({ name: 'Kestrel', county: 'Miami-Dade' }, { name: 'Limpkin', county: 'Broward' });

    expect(await searchNames({ query })).toEqual(['Kestrel']);
  });

  it.each(['%', '_', '\\', '.*', 'T_t'])('treats %s as no wildcard', async (query) => {
    await createFacility({ name: 'Casa Mirasol' });

    expect(await searchFacilities({ query })).toMatchObject({ items: [], totalCount: 0, isApproximate: false });
  });

  it('refuses a NUL character', async () => {
    expect((await requestSearch({ query: 'a\0' })).status).toBe(422);
  });

  it('omits a facility that left the state list', async () => {
    await createFacility({ isListed: false });

    expect(await searchNames({})).toEqual([]);
  });
});

describe('typos', () => {
  it.each(['mirsaol', 'mirsol', 'mirassol', 'nirasol', 'casa mirazol hialaeh', 'The Casa Mirasol, LLC'])(
    'corrects %s',
    async (query) => {
      await createFacilities({ name: 'Casa Mirasol' }, { name: 'Casa Marina' });

      expect(await searchFacilities({ query })).toMatchObject({
        items: [{ name: 'Casa Mirasol' }],
        isApproximate: true,
      });
    },
  );

  it('corrects nothing when a facility matches exactly', async () => {
    await createFacilities({ name: 'Casa Maria' }, { name: 'Casa Marta' });

    expect(await searchNames({ query: 'marta' })).toEqual(['Casa Marta']);
  });

  it('never corrects a license number', async () => {
    await createFacility({ licenseNumber: '90001' });

    expect(await searchNames({ query: '90002' })).toEqual([]);
  });

  it('ranks the facility with fewer corrections first', async () => {
    await createFacilities({ name: 'Cara Mirasol' }, { name: 'Casa Mirasol' });

    expect(await searchNames({ query: 'casa mirazol' })).toEqual(['Casa Mirasol', 'Cara Mirasol']);
  });
});

describe('ranking', () => {
  it('orders by name prefix, city, words in the name, words in the city, then county', async () => {
    await createFacilities(
      { name: 'Anhinga', city: 'Hialeah' },
      { name: 'Bayberry', city: 'North Miami' },
      { name: 'Coquina of Miami', city: 'Hialeah' },
      { name: 'Dune Lily', city: 'Miami' },
      { name: 'Miami Shores ALF', city: 'Hialeah' },
    );

    const names = await searchNames({ query: 'miami' });

    expect(names).toEqual(['Miami Shores ALF', 'Dune Lily', 'Coquina of Miami', 'Bayberry', 'Anhinga']);
  });

  it('puts the exact name before longer names', async () => {
    await createFacilities({ name: 'Casa Mia 2' }, { name: 'A Casa Mia' }, { name: 'Casa Mia' });

    expect(await searchNames({ query: 'casa mia' })).toEqual(['Casa Mia', 'Casa Mia 2', 'A Casa Mia']);
  });

  it('puts the exact license number before longer numbers', async () => {
    await createFacilities({ name: 'Anhinga', licenseNumber: '91230' }, { name: 'Tamarind', licenseNumber: '9123' });

    expect(await searchNames({ query: '9123' })).toEqual(['Tamarind', 'Anhinga']);
  });
});

describe('filters', () => {
  it('narrows a broad search that ran without the filter', async () => {
    await createFacilities(...Array.from({ length: 200 }, (_, beds) => ({ name: 'Tamarind House', beds })));
    await searchFacilities({ query: 't' });

    expect((await searchFacilities({ query: 't', minBeds: 198 })).totalCount).toBe(2);
  });

  it('filters by county', async () => {
    await createFacilities({ name: 'Kestrel', county: 'St. Lucie' }, { name: 'Limpkin', county: 'Lee' });

    expect(await searchNames({ county: 'St. Lucie' })).toEqual(['Kestrel']);
  });

  it('includes both ends of the bed range', async () => {
    await createFacilities(...[5, 6, 8, 9].map((beds) => ({ name: `Beds ${beds}`, beds })));

    expect(await searchNames({ minBeds: 6, maxBeds: 8 })).toEqual(['Beds 6', 'Beds 8']);
  });

  it.each([
    [['ecc'], ['Both', 'Verified']],
    [['ecc', 'lmh'], ['Both']],
    [['not_recorded'], ['Unrecorded']],
    [
      ['lmh', 'not_recorded'],
      ['Both', 'Unrecorded'],
    ],
  ])('filters by the specialties %j', async (specialty, expectedNames) => {
    await createFacilities(
      { name: 'Both', listedSpecialties: ['ecc', 'lmh'] },
      { name: 'Verified', listedSpecialties: ['lmh'], verifiedSpecialties: ['ecc'] },
      { name: 'None', listedSpecialties: [] },
      { name: 'Unrecorded' },
    );

    expect(await searchNames({ specialty })).toEqual(expectedNames);
  });

  it.each([
    { county: 'Atlantis' },
    { minBeds: 'many' },
    { maxBeds: 1e12 },
    { query: 'a'.repeat(101) },
    { cursor: 'x' },
  ])('refuses %j', async (parameters) => {
    await createFacility();

    expect((await requestSearch(parameters)).status).toBe(422);
  });
});

describe('a search after a write that bypassed this server', () => {
  it.each([
    [{ isListed: false }, {}],
    [{ beds: 7 }, { maxBeds: 6 }],
    [{ verifiedSpecialties: [] }, { specialty: 'ecc' }],
  ])('omits a facility that changed to %j', async (changes, parameters) => {
    const { id } = await createFacility({ beds: 6, listedSpecialties: ['ecc'] });
    const earlierResult = await searchFacilities(parameters);

    await getManager().update(Facility, { id }, changes);

    expect([earlierResult.totalCount, (await searchFacilities(parameters)).totalCount]).toEqual([1, 0]);
  });

  it('counts a new facility in a broad result', async () => {
    await createFacilities(...Array.from({ length: 200 }, () => ({ name: 'Tamarind House' })));
    await searchFacilities({ query: 't' });

    await createFacility({ name: 'Tupelo House' });

    expect((await searchFacilities({ query: 't' })).totalCount).toBe(201);
  });
});

describe('pages', () => {
  it.each(['', 'tamarind', 'tamarnid'])(
    'splits 61 facilities with one name into 30, 30 and 1 for "%s"',
    async (query) => {
      await createFacilities(...Array.from({ length: 61 }, () => ({ name: 'Tamarind House' })));

      const firstPage = await searchFacilities({ query });
      const secondPage = await searchFacilities({ query, cursor: firstPage.nextCursor });
      const thirdPage = await searchFacilities({ query, cursor: secondPage.nextCursor });

      const pages = [firstPage, secondPage, thirdPage];
      expect(pages.map(({ items }) => items.length)).toEqual([30, 30, 1]);
      expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(61);
      expect(thirdPage).toMatchObject({ nextCursor: null, totalCount: 61 });
    },
  );

  it('gives the date of the imported list', async () => {
    await createFacilities({ isImported: true, listAsOf: '2026-12-01' }, { listAsOf: '2027-01-04' });

    expect((await searchFacilities({})).listAsOf).toBe('2026-12-01');
  });
});
