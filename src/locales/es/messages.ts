import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  emptyTitle: 'Aún no hay mensajes',
  emptyMessage: 'Para empezar una conversación, toque Mensaje en un cuarto, una publicación de la red o un centro.',
  browseRooms: 'Ver cuartos',
  offline: 'Para enviar necesita conexión. Lo que escriba se guarda.',
  draft: 'Borrador',
  message: 'Mensaje',
  messagePerson: 'Mensaje a {{name}}',
  write: 'Escriba un mensaje',
  send: 'Enviar',
  sending: 'Enviando…',
  notSent: 'No se envió',
  showEarlier: 'Ver mensajes anteriores',
  privacyNotice: 'No incluya nombres ni datos médicos de residentes en los mensajes.',
  hidden: 'Este mensaje está oculto.',
  copy: 'Copiar el texto',
  topics: {
    post: 'Sobre una publicación de la red',
    facility: 'Sobre el centro',
  },
  roomTopics: {
    private: 'Cuarto privado',
    semi_private: 'Cuarto semiprivado',
    shared: 'Cuarto compartido',
  },
  monthlyRate: '{{rate}} al mes',
};
