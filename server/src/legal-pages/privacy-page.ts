import { PURGE_DELAY_DAYS } from '../account/purge.service.js';
import type { Language } from '../common/schemas.js';
import type { Operator } from './legal-pages.schemas.js';
import type { WebPage } from './render-page.js';

/** The operator deletes backups by this age; docs/operations.md states the same number. */
const BACKUP_RETENTION_DAYS = 14;

export function buildPrivacyPage({ name, supportEmail }: Operator, language: Language): WebPage {
  return {
    en: {
      title: 'Privacy notice',
      sections: [
        {
          paragraphs: [
            `${name} operates Sabal. It does not sell your data, show advertising or track you across other apps.`,
          ],
        },
        {
          heading: 'What we store',
          paragraphs: [
            'Your name, e-mail address, language, mode and focus areas. What you add: claims and their proof photos, saved contacts, posts, messages, reports, blocks, checklist and training progress, study answers and assistant conversations.',
            'If you bought exam prep, a one-way hash of the purchase address lets your access carry over. Reminders and unsent drafts stay on your phone.',
          ],
        },
        {
          heading: 'Who sees it',
          paragraphs: [
            "Other users see your name, posts, and the messages you send them. Your facility's owner and managers see its checklist and training progress, and the addresses they invited. A facility's owner sees who can edit its public listing. Moderators see your address, your claims and proof photos, and content that someone reports.",
          ],
        },
        {
          heading: 'Service providers',
          paragraphs: [
            'Our hosting and e-mail providers handle data to run Sabal. Firebase Crashlytics, by Google, receives crash reports with device details and an installation id, but none of your text. If the assistant uses a language model, it asks before it sends your questions to that model.',
          ],
        },
        {
          heading: 'How long we keep it',
          paragraphs: [
            `A proof photo is deleted 30 days after the decision on its claim. When you delete your account, your content is hidden at once and erased after ${PURGE_DELAY_DAYS} days. A facility that you worked in keeps its history, with "Former member" in place of your name. The hash of a purchase address stays.`,
            `We keep encrypted backups for up to ${BACKUP_RETENTION_DAYS} days, to recover from a failure, so erased data stays in them for that long. If we have to restore a backup from before your deletion request, your account returns with it, and you need to delete it again.`,
          ],
        },
        {
          heading: 'Your choices',
          paragraphs: [
            `In Settings you can change your profile, turn off e-mail about messages, export your data and delete your account. The export leaves out proof photos, which only moderators can open. For anything else, write to ${supportEmail}.`,
          ],
        },
      ],
    },
    es: {
      title: 'Aviso de privacidad',
      sections: [
        {
          paragraphs: [
            `${name} opera Sabal. No vende sus datos, no muestra publicidad y no le rastrea en otras aplicaciones.`,
          ],
        },
        {
          heading: 'Lo que guardamos',
          paragraphs: [
            'Su nombre, correo, idioma, modo y áreas de interés. Lo que usted añade: solicitudes y sus fotos de comprobante, contactos guardados, publicaciones, mensajes, reportes, bloqueos, avance en listas y capacitación, respuestas de estudio y conversaciones con el asistente.',
            'Si compró la preparación para el examen, un hash irreversible del correo de la compra permite conservar su acceso. Los recordatorios y borradores se quedan en su teléfono.',
          ],
        },
        {
          heading: 'Quién lo ve',
          paragraphs: [
            'Otros usuarios ven su nombre, sus publicaciones y los mensajes que les envía. El propietario y los gerentes de su centro ven el avance de listas y capacitación, y los correos que invitaron. El propietario de un centro ve quién puede editar su ficha pública. Los moderadores ven su correo, sus solicitudes y fotos de comprobante, y el contenido que alguien reporta.',
          ],
        },
        {
          heading: 'Proveedores',
          paragraphs: [
            'Nuestros proveedores de alojamiento y correo tratan datos para que Sabal funcione. Firebase Crashlytics, de Google, recibe informes de fallos con datos del teléfono y un identificador de instalación, pero ningún texto suyo. Si el asistente usa un modelo de lenguaje, le pide permiso antes de enviarle sus preguntas.',
          ],
        },
        {
          heading: 'Cuánto tiempo lo guardamos',
          paragraphs: [
            `Una foto de comprobante se elimina 30 días después de la decisión sobre su solicitud. Al eliminar su cuenta, su contenido se oculta de inmediato y se borra a los ${PURGE_DELAY_DAYS} días. El centro donde trabajó conserva su historial, con "Exmiembro" en lugar de su nombre. El hash del correo de una compra se conserva.`,
            `Guardamos copias de seguridad cifradas hasta ${BACKUP_RETENTION_DAYS} días, para recuperarnos de una falla, así que los datos borrados permanecen en ellas ese tiempo. Si tenemos que restaurar una copia anterior a su solicitud de eliminación, su cuenta vuelve con ella y deberá eliminarla de nuevo.`,
          ],
        },
        {
          heading: 'Sus opciones',
          paragraphs: [
            `En Ajustes puede cambiar su perfil, desactivar los correos sobre mensajes, exportar sus datos y eliminar su cuenta. La exportación no incluye las fotos de comprobante, que solo pueden abrir los moderadores. Para cualquier otra cosa, escriba a ${supportEmail}.`,
          ],
        },
      ],
    },
  }[language];
}
