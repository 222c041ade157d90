import type { Language } from '../common/schemas.js';

/** The message's text is left out, because it can hold a resident's details. */
export function buildUnreadMessageMail(language: Language, senderName: string) {
  return {
    en: {
      subject: 'You have an unread message on Sabal',
      text: `${senderName} sent you a message. Open Messages in the Sabal app to read it and reply.\n\nYou can turn these e-mails off in Settings, under Notifications.`,
    },
    es: {
      subject: 'Tiene un mensaje sin leer en Sabal',
      text: `${senderName} le envió un mensaje. Abra Mensajes en la aplicación Sabal para leerlo y responder.\n\nPuede desactivar estos correos en Ajustes, en Notificaciones.`,
    },
  }[language];
}
