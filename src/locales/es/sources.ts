import type { sources as english } from '../en/sources';

export const sources: typeof english = {
  source_one: 'Fuente',
  source_other: 'Fuentes',
  asOf: 'Texto vigente al {{date}}',
  changed: 'La fuente cambió',
  openOfficial: 'Abrir el texto oficial',
  showSection: 'Ver toda la sección',
  repealed: 'Esta sección fue derogada.',
  notice: 'Esta copia, en inglés, no es oficial. No es asesoría legal.',
};
