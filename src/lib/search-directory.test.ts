import { buildDownloadedFacility } from '../../test/factories/directory';
import { searchDirectory, type DirectorySearch } from './search-directory';

const FACILITIES = [
  buildDownloadedFacility({
    name: 'CARINO ALF',
    searchText: 'carino alf / tampa / lee 33614 1',
    beds: 6,
    specialties: null,
  }),
  buildDownloadedFacility({
    name: "MARY'S HOME",
    searchText: 'marys home / tampa / lee 33614 2',
    beds: 16,
    specialties: [],
    county: 'Lee',
  }),
  buildDownloadedFacility({
    name: 'San José ALF',
    searchText: 'san jose alf / tampa / lee 33614 3',
    beds: 17,
    specialties: ['ecc', 'lns'],
  }),
];

describe('searchDirectory', () => {
  it.each<[DirectorySearch, string[]]>([
    [{ query: 'mary’s' }, ["MARY'S HOME"]],
    [{ query: 'jose' }, ['San José ALF']],
    [{ query: 'cariño' }, ['CARINO ALF']],
    [{ query: 'TAMPA jos' }, ['San José ALF']],
    [{ query: 'ose' }, []],
    [{ query: '%' }, []],
    [{ query: ' ' }, ['CARINO ALF', "MARY'S HOME", 'San José ALF']],
    [{ county: 'Lee' }, ["MARY'S HOME"]],
    [{ minBeds: 6, maxBeds: 16 }, ['CARINO ALF', "MARY'S HOME"]],
    [{ specialty: ['ecc', 'lns'] }, ['San José ALF']],
    [{ specialty: ['ecc', 'lmh'] }, []],
    [{ specialty: ['not_recorded'] }, ['CARINO ALF']],
    [{ specialty: ['ecc', 'not_recorded'] }, ['CARINO ALF', 'San José ALF']],
  ])('matches %j', (search, expectedNames) => {
    expect(searchDirectory(FACILITIES, search).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('ranks the start of the name, then the city, the name, name and city, and the county', () => {
    const expectedOrder = [
      { city: 'Tampa', searchText: 'palm bay home / tampa / lee' },
      { city: 'Palm Bay', searchText: 'oak home / palm bay / lee' },
      { city: 'Tampa', searchText: 'bay palm home / tampa / lee' },
      { city: 'Palm Coast', searchText: 'bay home / palm coast / lee' },
      { city: 'Tampa', searchText: 'a palm home / tampa / bay' },
    ].map((overrides) => buildDownloadedFacility(overrides));

    expect(searchDirectory([...expectedOrder].reverse(), { query: 'palm bay' })).toEqual(expectedOrder);
  });
});
