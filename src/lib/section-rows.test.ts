import { buildSectionRows } from './section-rows';

it("marks the first and last item under a section's heading", () => {
  const rows = buildSectionRows([{ key: 'team', title: 'Team', items: [{ id: 'a' }, { id: 'b' }] }]);

  expect(rows).toMatchObject([
    { type: 'heading', key: 'team' },
    { type: 'item', key: 'a', isFirst: true, isLast: false },
    { type: 'item', key: 'b', isFirst: false, isLast: true },
  ]);
});

it('omits the heading of a section without items', () => {
  expect(buildSectionRows([{ key: 'invites', title: 'Invites', items: [] }])).toEqual([]);
});
