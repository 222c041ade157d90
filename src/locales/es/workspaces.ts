import type { workspaces as english } from '../en/workspaces';

export const workspaces: typeof english = {
  switcherTitle: 'Sus centros',
  switchFacility: '{{name}}. Cambiar de centro',
  chooseTitle: 'Elija un centro',
  chooseMessage: 'Cada centro tiene sus propias listas, miembros y capacitación.',
  active: 'Activo',
  addFacility: 'Reclamar otro centro',
  noneTitle: 'Aún no tiene un centro',
  noneMessage: 'Reclame su centro o pida a su propietario que le invite por correo.',
  findFacility: 'Buscar mi centro',
  staffMessage: 'Solo el propietario y los gerentes de {{name}} pueden abrir esto.',
  switch: 'Cambiar de centro',
};
