import { describe, expect, it } from 'vitest';
import { Facility } from '../../src/directory/facility.entity.js';
import { importFacilities, type FacilityImport } from '../../src/imports/facilities/import-facilities.js';
import { readFacilityList } from '../../src/imports/facilities/read-facility-list.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import { createFacility } from '../factories/facilities.js';
import { buildExportRow, buildExportRows, formatCsv } from '../factories/facility-exports.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { runCli } from '../support/run-cli.js';
import { writeTemporaryFile } from '../support/temporary-file.js';
import { clock, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

const FIRST_FILE_NUMBER = '99000000';

async function importRows(rows: Record<string, string>[], options: Partial<FacilityImport> = {}) {
  const list = await readFacilityList(await writeTemporaryFile(formatCsv(rows)));
  return importFacilities(getManager(), { list, asOf: '2027-01-04', today: clock.getToday(), ...options });
}

function findFirstFacility(): Promise<Facility> {
  return getManager().findOneByOrFail(Facility, { ahcaFileNumber: FIRST_FILE_NUMBER });
}

async function createOpenPost(overrides: Partial<Facility> = {}): Promise<void> {
  const { owner, facility } = await createClaimedFacility({
    ahcaFileNumber: FIRST_FILE_NUMBER,
    isImported: true,
    ...overrides,
  });
  await getManager().insert(RoomPost, {
    facilityId: facility.id,
    authorId: owner.id,
    roomType: 'private',
    count: 1,
    monthlyRate: 4200,
    availableFrom: clock.getToday(),
    notes: '',
    status: 'open',
    createdAt: clock.getNow(),
    updatedAt: clock.getNow(),
  });
}

describe('importFacilities', () => {
  it('stores a facility in the form that the app shows', async () => {
    await importRows([buildExportRow(0, { 'Street Address 2': 'STE 4', 'License Status': 'IN REVIEW' })]);

    expect(await findFirstFacility()).toMatchObject({
      name: 'Tamarind House 0',
      street: '12 SW Heron Ave, Ste 4',
      city: 'Port St. Lucie',
      county: 'St. Lucie',
      zip: '34952-1200',
      phone: '7725550100',
      beds: 6,
      licenseNumber: '90000',
      ahcaStatus: 'IN REVIEW',
      licenseStatus: 'active',
      licenseExpires: '2028-06-14',
      listedSpecialties: null,
      listAsOf: '2027-01-04',
    });
  });

  it('changes nothing on a second run', async () => {
    await importRows(buildExportRows(3));

    expect(await importRows(buildExportRows(3))).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 3 });
  });

  it('moves the list date of an unchanged facility', async () => {
    await importRows(buildExportRows(1));

    await importRows(buildExportRows(1), { asOf: '2027-01-11' });

    expect((await findFirstFacility()).listAsOf).toBe('2027-01-11');
  });

  it('follows a facility by file number when its license number changes', async () => {
    await importRows(buildExportRows(1));
    const { id } = await findFirstFacility();

    await importRows([buildExportRow(0, { 'License Number': '95555' })]);

    expect(await findFirstFacility()).toMatchObject({ id, licenseNumber: '95555' });
  });

  it('keeps verified values, and listed specialties when the file has no such column', async () => {
    const values: Partial<Facility> = {
      verifiedLicenseExpires: '2029-01-01',
      verifiedSpecialties: ['ecc'],
      listedSpecialties: ['lmh'],
    };
    await createFacility({ ahcaFileNumber: FIRST_FILE_NUMBER, isImported: true, ...values });

    await importRows(buildExportRows(1));

    expect(await findFirstFacility()).toMatchObject({ name: 'Tamarind House 0', ...values });
  });

  it('leaves alone the rows that no import created', async () => {
    await createFacility({ ahcaFileNumber: FIRST_FILE_NUMBER });
    await createFacility();

    const summary = await importRows(buildExportRows(1));

    expect(summary).toMatchObject({ updatedCount: 0, removedCount: 0, rejectedCount: 1 });
    expect(await getManager().countBy(Facility, { name: 'Test Facility', isListed: true })).toBe(2);
  });

  it.each([
    ['2027-01-03', 'older than the imported list of 2027-01-04'],
    ['2027-01-16', 'in the future'],
  ])('refuses a list of %s', async (asOf, expectedMessage) => {
    await importRows(buildExportRows(1));

    await expect(importRows(buildExportRows(1), { asOf })).rejects.toThrow(expectedMessage);
  });
});

describe('removals', () => {
  it('unlists a missing facility', async () => {
    await importRows(buildExportRows(10));

    await importRows(buildExportRows(10).slice(1));

    expect(await findFirstFacility()).toMatchObject({ isListed: false, licenseStatus: 'unknown' });
  });

  it('refuses to remove over 10%', async () => {
    await importRows(buildExportRows(10));

    await expect(importRows(buildExportRows(8))).rejects.toThrow('remove 2 of 10 facilities');
  });

  it('lists a removed facility again when it returns', async () => {
    await importRows(buildExportRows(2));
    await importRows([buildExportRow(1)], { allowRemovals: true });

    await importRows(buildExportRows(2));

    expect(await findFirstFacility()).toMatchObject({ isListed: true, licenseStatus: 'active' });
  });

  it.each(['Licensed Beds', 'AHCA Number (File Number)'])('keeps a facility whose row has a bad %s', async (header) => {
    await importRows(buildExportRows(2));

    const summary = await importRows([buildExportRow(0, { [header]: '?' }), buildExportRow(1)]);

    expect(summary).toMatchObject({ removedCount: 0, rejectedCount: 1 });
  });
});

describe('room posts', () => {
  it.each([
    ['stays open under a valid license', {}, {}, 'open'],
    ['closes when the license is revoked', {}, { 'License Status': 'REVOKED' }, 'closed'],
    ['stays closed when an expired license is renewed', { listedLicenseExpires: '2027-01-14' }, {}, 'closed'],
  ])('a post %s', async (_behavior, facilityOverrides, rowOverrides, status) => {
    await createOpenPost(facilityOverrides);

    await importRows([buildExportRow(0, rowOverrides)]);

    expect(await getManager().find(RoomPost)).toMatchObject([{ status }]);
  });
});

describe('import-facilities', () => {
  const csv = formatCsv(buildExportRows(2));

  it('takes the date from the file name', async () => {
    await runCli('import-facilities', await writeTemporaryFile(csv, 'ALF FacilityData_2026_03_02_09_10_11.csv'));

    expect((await findFirstFacility()).listAsOf).toBe('2026-03-02');
  });

  it('writes nothing in a dry run', async () => {
    const filePath = await writeTemporaryFile(csv);

    const { stdout } = await runCli('import-facilities', filePath, '--as-of', '2026-03-02', '--dry-run', '--json');

    expect(JSON.parse(stdout)).toMatchObject({ createdCount: 2 });
    expect(await getManager().count(Facility)).toBe(0);
  });

  it('fails without a date', async () => {
    const result = await runCli('import-facilities', await writeTemporaryFile(csv));

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--as-of') });
  });
});
