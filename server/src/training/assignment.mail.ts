import type { Language } from '../common/schemas.js';
import type { Assignment } from './assignment.entity.js';

export function buildAssignmentMail(language: Language, { module, workspace, dueDate }: Assignment) {
  const title = module.title[language];
  const facilityName = workspace.facility.name;
  const dueDateText = new Date(dueDate).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    en: {
      subject: `New training: ${title}`,
      text: [
        `${facilityName} assigned you "${title}". It is due on ${dueDateText}.`,
        'Open the Sabal app and go to My training to start.',
        'This is internal training. It gives no continuing education credit or certification.',
      ].join('\n\n'),
    },
    es: {
      subject: `Nueva capacitación: ${title}`,
      text: [
        `${facilityName} le asignó "${title}". La fecha límite es el ${dueDateText}.`,
        'Abra la aplicación Sabal y vaya a Mis cursos para empezar.',
        'Es una capacitación interna. No otorga créditos de educación continua ni certificación.',
      ].join('\n\n'),
    },
  }[language];
}
