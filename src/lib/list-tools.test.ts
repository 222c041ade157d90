import { buildProfile } from '@test/factories/account';

import { listTools } from './list-tools';

it("puts the mode's tools first", () => {
  expect(listTools(buildProfile({ mode: 'placement' }), []).slice(0, 3)).toEqual(['rooms', 'directory', 'contacts']);
});

it("puts a focus area's tool after the mode's tools", () => {
  expect(listTools(buildProfile({ mode: 'learning', focus: ['network'] }), [])[2]).toBe('network');
});

it('offers the same tools in every mode', () => {
  const ownerTools = listTools(buildProfile({ mode: 'owner' }), []);

  expect(new Set(ownerTools)).toEqual(new Set(listTools(buildProfile({ mode: 'consultant' }), [])));
});

it.each(['members', 'training', 'assistant', 'review'])('leaves out %s for an account without access', (tool) => {
  expect(listTools(buildProfile({ focus: ['assistant', 'staff_training'] }), ['staff'])).not.toContain(tool);
});
