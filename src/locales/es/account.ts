import type { account as english } from '../en/account';

export const account: typeof english = {
  modeTitle: '¿Qué le trae por aquí?',
  modeMessage: 'Esto decide qué herramientas ve primero. Puede cambiarlo cuando quiera.',
  focusTitle: '¿En qué quiere enfocarse?',
  focusMessage: 'Elija las que quiera.',
  step: 'Paso {{number}} de 2',
  getStarted: 'Empezar',
  modes: {
    owner: {
      label: 'Propietario',
      description: 'Dirijo uno o más centros',
    },
    consultant: {
      label: 'Consultor',
      description: 'Asesoro a centros',
    },
    placement: {
      label: 'Agencia de ubicación',
      description: 'Busco cuartos para las familias',
    },
    learning: {
      label: 'Estudiante',
      description: 'Estudio para el examen básico',
    },
  },
  focusAreas: {
    network: {
      label: 'Red',
      description: 'Conozca a propietarios y encuentre cuartos',
    },
    learning: {
      label: 'Estudio',
      description: 'Preguntas de práctica y grabaciones',
    },
    staff_training: {
      label: 'Capacitación del personal',
      description: 'Asigne lecciones cortas a su equipo',
    },
    assistant: {
      label: 'Asistente de IA',
      description: 'Respuestas con fuentes, para cuentas elegibles',
    },
  },
  settings: 'Ajustes',
  mode: 'Modo',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Se borrará lo que Sabal guardó en este teléfono para usar sin conexión.',
  unsentChanges_one: '{{count}} cambio aún no se ha sincronizado y se perderá.',
  unsentChanges_other: '{{count}} cambios aún no se han sincronizado y se perderán.',
  unsentDrafts_one: 'Se perderá {{count}} borrador o mensaje sin enviar.',
  unsentDrafts_other: 'Se perderán {{count}} borradores o mensajes sin enviar.',
};
