import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hola, {{name}}',
  tools: 'Sus herramientas',
  ofTotal: 'de {{count}}',
  itemsDone: 'tareas hechas',
  pendingClaim: {
    title: 'Su reclamo está en revisión',
    message: 'Le enviaremos por correo la decisión sobre {{name}}.',
    action: 'Ver mi reclamo',
  },
  tiles: {
    library: 'Biblioteca',
    training: 'Capacitación',
    myTraining: 'Mis cursos',
    assistant: 'Asistente',
    members: 'Miembros',
    rooms: 'Cuartos',
    directory: 'Directorio',
    contacts: 'Contactos',
    network: 'Red',
    study: 'Estudio',
    reminders: 'Recordatorios',
    claims: 'Mis reclamos',
    review: 'Revisiones',
  },
  nextSteps: {
    owner: {
      title: 'Reclame su centro',
      message: 'Publique cuartos y abra su espacio privado.',
      action: 'Buscar mi centro',
    },
    placement: {
      title: 'Encuentre un cuarto',
      message: 'Vea lo que los propietarios tienen libre.',
      action: 'Ver cuartos',
    },
    consultant: {
      title: 'Busque un centro',
      message: 'Todos los centros de la lista estatal, con su licencia.',
      action: 'Abrir el directorio',
    },
    learning: {
      title: 'Estudie para el examen',
      message: 'Sesiones cortas, cada respuesta con su fuente.',
      action: 'Empezar a estudiar',
    },
  },
};
