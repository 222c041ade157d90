import { isDeepStrictEqual } from 'node:util';
import { Any, Not, type EntityManager } from 'typeorm';
import { upsertInBatches } from '../../database/upsert-in-batches.js';
import { Facility } from '../../directory/facility.entity.js';
import { closeIneligibleRoomPosts } from '../../rooms/room-eligibility.js';
import { ImportRefusedError, type ImportSummary } from '../import-summary.js';
import { exceedsRemovalLimit, MAX_REMOVED_PERCENTAGE } from '../removal-limit.js';
import type { ListedFacility } from './facility-row.js';
import type { FacilityList } from './read-facility-list.js';

export interface FacilityImport {
  list: FacilityList;
  asOf: string;
  today: string;
  allowRemovals?: boolean;
}

function assertListDate(importedFacilities: Facility[], { asOf, today }: FacilityImport): void {
  if (asOf > today) throw new ImportRefusedError(`The list's date, ${asOf}, is in the future. Pass --as-of.`);
  const newerFacility = importedFacilities.find(({ listAsOf }) => listAsOf > asOf);
  if (newerFacility) {
    throw new ImportRefusedError(`The list of ${asOf} is older than the imported list of ${newerFacility.listAsOf}.`);
  }
}

/** A rejected row is no sign that its facility left the list, so it removes nothing. */
function findRemovedFacilities(importedFacilities: Facility[], { list, allowRemovals }: FacilityImport): Facility[] {
  const fileNumbers = new Set(list.facilities.map(({ ahcaFileNumber }) => ahcaFileNumber));
  const listedFacilities = importedFacilities.filter(({ isListed }) => isListed);
  const removedFacilities = listedFacilities.filter(
    ({ ahcaFileNumber, name }) =>
      !fileNumbers.has(ahcaFileNumber) &&
      !list.rejectedValues.has(ahcaFileNumber) &&
      !list.rejectedValues.has(name.toUpperCase()),
  );
  if (!allowRemovals && exceedsRemovalLimit(removedFacilities.length, listedFacilities.length)) {
    throw new ImportRefusedError(
      `The file would remove ${removedFacilities.length} of ${listedFacilities.length} facilities, over ${MAX_REMOVED_PERCENTAGE}%. Export the whole state, or pass --allow-removals.`,
    );
  }
  return removedFacilities;
}

function hasChanges(facility: ListedFacility, storedFacility: Facility): boolean {
  const keys = Object.keys(facility) as (keyof ListedFacility)[];
  return !storedFacility.isListed || keys.some((key) => !isDeepStrictEqual(facility[key], storedFacility[key]));
}

function getIds(facilities: Facility[]) {
  return Any(facilities.map(({ id }) => id));
}

/** Writes only the listed columns, and only to rows that an import created. */
export async function importFacilities(manager: EntityManager, input: FacilityImport): Promise<ImportSummary> {
  const { list, asOf, today } = input;
  const storedFacilities = await manager.find(Facility);
  const importedFacilities = storedFacilities.filter(({ isImported }) => isImported);
  assertListDate(importedFacilities, input);
  const removedFacilities = findRemovedFacilities(importedFacilities, input);

  const storedByFileNumber = new Map(storedFacilities.map((facility) => [facility.ahcaFileNumber, facility]));
  const problems = [...list.problems];
  const createdFacilities: ListedFacility[] = [];
  const updatedFacilities: ListedFacility[] = [];
  const unchangedFacilities: Facility[] = [];
  for (const facility of list.facilities) {
    const storedFacility = storedByFileNumber.get(facility.ahcaFileNumber);
    if (!storedFacility) createdFacilities.push(facility);
    else if (!storedFacility.isImported) {
      const location = `file number ${facility.ahcaFileNumber}`;
      problems.push({ location, message: 'A facility that no import created has this file number' });
    } else if (hasChanges(facility, storedFacility)) updatedFacilities.push(facility);
    else unchangedFacilities.push(storedFacility);
  }

  const listValues = { listAsOf: asOf, isListed: true, isImported: true };
  const writtenRows = [...createdFacilities, ...updatedFacilities].map((facility) => ({ ...facility, ...listValues }));
  await closeIneligibleRoomPosts(manager, today);
  await upsertInBatches(manager, Facility, writtenRows, ['ahcaFileNumber']);
  await manager.update(Facility, { id: getIds(unchangedFacilities), listAsOf: Not(asOf) }, { listAsOf: asOf });
  await manager.update(Facility, { id: getIds(removedFacilities) }, { isListed: false, licenseStatus: 'unknown' });
  await closeIneligibleRoomPosts(manager, today);

  return {
    createdCount: createdFacilities.length,
    updatedCount: updatedFacilities.length,
    unchangedCount: unchangedFacilities.length,
    removedCount: removedFacilities.length,
    rejectedCount: problems.length,
    problems,
  };
}
