export const workspaces = {
  switcherTitle: 'Your facilities',
  switchFacility: '{{name}}. Switch facility',
  chooseTitle: 'Choose a facility',
  chooseMessage: 'Each facility has its own checklists, members and training.',
  active: 'Active',
  addFacility: 'Claim another facility',
  noneTitle: 'No facility yet',
  noneMessage: 'Claim your facility, or ask its owner to invite you by e-mail.',
  findFacility: 'Find my facility',
  staffMessage: 'Only the owner and managers of {{name}} can open this.',
  switch: 'Switch facility',
};
