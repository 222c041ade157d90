import { buildLibraryItem } from '../../test/factories/library';
import { searchLibrary } from './library-search';

describe('searchLibrary', () => {
  it('ranks a title match before a summary match and a guidance match', () => {
    const items = [
      buildLibraryItem({ id: 'body', content: { body: 'Run the **generator**.', citations: [] } }),
      buildLibraryItem({ id: 'unrelated' }),
      buildLibraryItem({ id: 'summary', summary: 'The generator has fuel.' }),
      buildLibraryItem({ id: 'title', title: 'Check generator fuel' }),
    ];

    expect(searchLibrary(items, 'gener').map(({ id }) => id)).toEqual(['title', 'summary', 'body']);
  });

  it.each([
    ['RESIDENT’S menu', 1],
    ['café resident', 1],
    ['resident pool', 0],
    ['%', 0],
    ['', 0],
  ])('matches query %j %i times', (query, expectedCount) => {
    const item = buildLibraryItem({ title: "Post each resident's cafe menu", content: null });

    expect(searchLibrary([item], query)).toHaveLength(expectedCount);
  });
});
