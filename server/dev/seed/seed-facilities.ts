import type { EntityManager } from 'typeorm';
import { addToDate } from '../../src/common/calendar-date.js';
import { Facility, type Specialty } from '../../src/directory/facility.entity.js';
import { buildSearchText } from '../../src/directory/search-text.js';

const LOCATIONS = [
  { city: 'Hialeah', county: 'Miami-Dade', zip: '33012', areaCode: '305' },
  { city: 'Tampa', county: 'Hillsborough', zip: '33614', areaCode: '813' },
  { city: 'Fort Lauderdale', county: 'Broward', zip: '33311', areaCode: '954' },
  { city: 'Miami', county: 'Miami-Dade', zip: '33165', areaCode: '305' },
  { city: 'Orlando', county: 'Orange', zip: '32806', areaCode: '407' },
  { city: 'St. Petersburg', county: 'Pinellas', zip: '33710', areaCode: '727' },
  { city: 'Port St. Lucie', county: 'St. Lucie', zip: '34952', areaCode: '772' },
  { city: 'Jacksonville', county: 'Duval', zip: '32210', areaCode: '904' },
  { city: 'Delray Beach', county: 'Palm Beach', zip: '33445', areaCode: '561' },
  { city: 'Cape Coral', county: 'Lee', zip: '33904', areaCode: '239' },
  { city: 'Sarasota', county: 'Sarasota', zip: '34232', areaCode: '941' },
];
const NAME_PREFIXES =
  'Anhinga,Bayberry,Coquina,Dune Lily,Firebush,Gumbo Limbo,Ibis Walk,Jacaranda,Kestrel,Limpkin,Los Almendros,Moonflower,Needle Palm,Osprey Bend,Pompano Reef,Sandpiper,Sea Grape,Spoonbill,Tamarind,Villa Cariño'.split(
    ',',
  );
const NAME_SUFFIXES = ['House', 'Senior Living', 'ALF', 'Residence', 'Manor II'];
const STREETS = ['Palmetto Way', 'Heron Ave', 'Citrus Ln', 'Bayshore Ct', 'Magnolia St', 'Live Oak Dr'];
const BED_COUNTS = [6, 12, 6, 48, 8, 6, 110, 16, 24];
const SPECIALTY_SETS: (Specialty[] | null)[] = [['lmh'], null, ['ecc', 'lns'], [], null, ['lns', 'memory_care'], null];
export const GENERATED_FACILITY_COUNT = NAME_PREFIXES.length * NAME_SUFFIXES.length;

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Every value follows from `index`, so the seed is the same on each run. */
export function buildSeedFacility(index: number, today: string, overrides: Partial<Facility> = {}): Partial<Facility> {
  const { city, county, zip, areaCode } = getCyclicItem(LOCATIONS, index);
  const isInReview = index % 9 === 8;
  return {
    ahcaFileNumber: `seed-${index}`,
    name: `${getCyclicItem(NAME_PREFIXES, index)} ${getCyclicItem(NAME_SUFFIXES, index + Math.floor(index / NAME_PREFIXES.length))}`,
    street: `${120 + index * 37} ${getCyclicItem(STREETS, index)}`,
    city,
    county,
    zip,
    phone: `${areaCode}55501${String(index % 100).padStart(2, '0')}`,
    beds: getCyclicItem(BED_COUNTS, index),
    licenseNumber: String(90_001 + index * 7),
    ahcaStatus: isInReview ? 'IN REVIEW' : 'LICENSED',
    licenseStatus: 'active',
    listedLicenseExpires: addToDate(today, { days: isInReview ? -20 : 150 + index * 5 }),
    listedSpecialties: getCyclicItem(SPECIALTY_SETS, index),
    listAsOf: addToDate(today, { days: -6 }),
    ...overrides,
  };
}

export function saveSeedFacilities(manager: EntityManager, facilities: Partial<Facility>[]): Promise<Facility[]> {
  const entities = manager.create(Facility, facilities);
  for (const facility of entities) facility.searchText = buildSearchText(facility);
  return manager.save(entities);
}

export function seedFacilities(manager: EntityManager, today: string): Promise<Facility[]> {
  return saveSeedFacilities(
    manager,
    Array.from({ length: GENERATED_FACILITY_COUNT }, (_, index) => buildSeedFacility(index, today)),
  );
}
