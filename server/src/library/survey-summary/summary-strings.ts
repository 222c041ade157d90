import type { Language } from '../../common/schemas.js';

const ENGLISH = {
  title: 'Survey summary',
  notice:
    "This is the facility's own internal record. It is not an inspection finding, a certificate, or a guarantee of compliance.",
  footer: 'Internal record. Not a finding or a certificate.',
  formatLicense: (licenseNumber: string) => `Assisted living facility license #${licenseNumber}`,
  formatPreparedBy: (name: string, time: string) => `Prepared by ${name} on ${time}`,
  formatDoneCount: (doneCount: number, totalCount: number) => `${doneCount} of ${totalCount} done`,
  formatDueDate: (date: string) => `Due ${date}`,
  formatNextDueDate: (date: string) => `Next: ${date}`,
  formatLessonCount: (doneCount: number, totalCount: number) => `Lessons: ${doneCount} of ${totalCount}`,
  formerMember: 'Former member',
  checklistColumns: ['Item', 'State', 'Who and when'],
  statuses: { done: 'Done', to_do: 'To do', overdue: 'Overdue', not_applicable: 'Does not apply' },
  training: 'Assigned training modules',
  trainingColumns: ['Module', 'State', 'Who and when'],
  trainingStatuses: { assigned: 'Not started', in_progress: 'In progress', complete: 'Complete', overdue: 'Overdue' },
  trainingNotice: 'Training in Sabal is internal. It awards no continuing education credit or certification.',
  noTraining: 'No training has been assigned.',
};

const SPANISH: typeof ENGLISH = {
  title: 'Resumen para la inspección',
  notice:
    'Este es un registro interno del centro. No es un resultado de inspección, un certificado ni una garantía de cumplimiento. Las listas de verificación están en inglés.',
  footer: 'Registro interno. No es un resultado de inspección ni un certificado.',
  formatLicense: (licenseNumber) => `Licencia de centro de vida asistida n.º ${licenseNumber}`,
  formatPreparedBy: (name, time) => `Preparado por ${name} el ${time}`,
  formatDoneCount: (doneCount, totalCount) => `Hecho: ${doneCount} de ${totalCount}`,
  formatDueDate: (date) => `Fecha límite: ${date}`,
  formatNextDueDate: (date) => `Próxima: ${date}`,
  formatLessonCount: (doneCount, totalCount) => `Lecciones: ${doneCount} de ${totalCount}`,
  formerMember: 'Exmiembro',
  checklistColumns: ['Tarea', 'Estado', 'Quién y cuándo'],
  statuses: { done: 'Hecho', to_do: 'Pendiente', overdue: 'Atrasado', not_applicable: 'No aplica' },
  training: 'Módulos de capacitación asignados',
  trainingColumns: ['Módulo', 'Estado', 'Quién y cuándo'],
  trainingStatuses: { assigned: 'Sin empezar', in_progress: 'En curso', complete: 'Completado', overdue: 'Atrasado' },
  trainingNotice: 'La capacitación en Sabal es interna. No otorga créditos de educación continua ni certificación.',
  noTraining: 'No se ha asignado ninguna capacitación.',
};

export const SUMMARY_STRINGS: Record<Language, typeof ENGLISH> = { en: ENGLISH, es: SPANISH };
