import type { Language } from '../common/schemas.js';
import type { DecisionAction } from './decision.entity.js';

/** `ownership_ended` goes to a replaced owner, and the two `report_` templates go to reporters. */
export type DecisionMailTemplate = DecisionAction | 'ownership_ended' | 'report_actioned';

interface DecisionDetails {
  facilityName: string;
  reason: string;
  supportEmail: string;
}

type MailTable = Record<DecisionMailTemplate, [subject: string, text: string]>;

function buildEnglishTable({ facilityName, reason }: DecisionDetails): MailTable {
  const confirmation: MailTable['claim_confirmed'] = [
    `Your claim on ${facilityName} is confirmed`,
    `A moderator confirmed your claim. Open Sabal to find ${facilityName} on Home.`,
  ];
  const rejectionText = `Reason: ${reason}\n\nYou can send a new one from the app.`;
  return {
    claim_confirmed: confirmation,
    owner_replaced: confirmation,
    claim_rejected: [`Your claim on ${facilityName} was not approved`, rejectionText],
    license_verified: [
      `We checked the license of ${facilityName}`,
      "A moderator updated your facility's record. Room posts that had already closed stay closed, so post them again if the rooms are still available.",
    ],
    license_check_rejected: [`We couldn't verify the license of ${facilityName}`, rejectionText],
    listing_approved: [
      `You can now edit the listing of ${facilityName}`,
      'Open the facility in the directory to edit its public listing.',
    ],
    listing_rejected: [`Your listing request for ${facilityName} was not approved`, rejectionText],
    listing_revoked: [
      `You can no longer edit the listing of ${facilityName}`,
      "A moderator ended your access to the facility's public listing. You can ask again from the app.",
    ],
    ownership_ended: [
      `${facilityName} has a new owner on Sabal`,
      "A moderator confirmed someone else's claim. Your workspace is archived and your room posts are closed. The new owner cannot see what was in your workspace.",
    ],
    report_dismissed: [
      'We reviewed your report',
      'A moderator reviewed what you reported and took no action. Thank you.',
    ],
    report_actioned: ['We acted on your report', 'A moderator reviewed what you reported and took action. Thank you.'],
    content_hidden: [
      'Something you shared on Sabal was hidden',
      "A moderator reviewed a report and hid one of your posts or messages because it does not meet Sabal's terms.",
    ],
    account_suspended: [
      'Your Sabal account is suspended',
      "A moderator suspended your account for breaking Sabal's terms. You can't sign in, and your posts are hidden.",
    ],
    account_reinstated: ['Your Sabal account is active again', 'A moderator lifted the suspension. You can sign in.'],
    ai_enabled: ['You can now use the Sabal assistant', 'Open Sabal to find the assistant on Home.'],
    ai_disabled: ['Your access to the Sabal assistant has ended', 'The rest of your account stays the same.'],
  };
}

function buildSpanishTable({ facilityName, reason }: DecisionDetails): MailTable {
  const confirmation: MailTable['claim_confirmed'] = [
    `Se confirmó su reclamo de ${facilityName}`,
    `Un moderador confirmó su reclamo. Abra Sabal y verá ${facilityName} en Inicio.`,
  ];
  const rejectionText = `Motivo: ${reason}\n\nPuede intentarlo de nuevo desde la aplicación.`;
  return {
    claim_confirmed: confirmation,
    owner_replaced: confirmation,
    claim_rejected: [`No se aprobó su reclamo de ${facilityName}`, rejectionText],
    license_verified: [
      `Verificamos la licencia de ${facilityName}`,
      'Un moderador actualizó el registro de su centro. Los anuncios ya cerrados siguen cerrados; publíquelos de nuevo si los cuartos siguen disponibles.',
    ],
    license_check_rejected: [`No pudimos verificar la licencia de ${facilityName}`, rejectionText],
    listing_approved: [
      `Ya puede editar la ficha de ${facilityName}`,
      'Abra el centro en el directorio para editar su ficha pública.',
    ],
    listing_rejected: [`No se aprobó su solicitud para la ficha de ${facilityName}`, rejectionText],
    listing_revoked: [
      `Ya no puede editar la ficha de ${facilityName}`,
      'Un moderador le quitó el acceso a la ficha pública del centro. Puede volver a solicitarlo desde la aplicación.',
    ],
    ownership_ended: [
      `${facilityName} tiene un nuevo propietario en Sabal`,
      'Un moderador confirmó el reclamo de otra persona. Su espacio de trabajo quedó archivado y sus anuncios de cuartos se cerraron. El nuevo propietario no puede ver lo que había en su espacio.',
    ],
    report_dismissed: ['Revisamos su reporte', 'Un moderador revisó lo que usted reportó y no tomó medidas. Gracias.'],
    report_actioned: ['Atendimos su reporte', 'Un moderador revisó lo que usted reportó y tomó medidas. Gracias.'],
    content_hidden: [
      'Se ocultó algo que usted compartió en Sabal',
      'Un moderador revisó un reporte y ocultó una de sus publicaciones o mensajes porque no cumple los términos de Sabal.',
    ],
    account_suspended: [
      'Su cuenta de Sabal está suspendida',
      'Un moderador suspendió su cuenta por incumplir los términos de Sabal. No puede iniciar sesión y sus publicaciones están ocultas.',
    ],
    account_reinstated: [
      'Su cuenta de Sabal está activa de nuevo',
      'Se levantó la suspensión. Ya puede iniciar sesión.',
    ],
    ai_enabled: ['Ya puede usar el asistente de Sabal', 'Abra Sabal y verá el asistente en Inicio.'],
    ai_disabled: ['Finalizó su acceso al asistente de Sabal', 'El resto de su cuenta sigue igual.'],
  };
}

export function buildDecisionMail(language: Language, template: DecisionMailTemplate, details: DecisionDetails) {
  const [subject, text] = { en: buildEnglishTable, es: buildSpanishTable }[language](details)[template];
  const contactLine = { en: 'Questions? Write to', es: '¿Tiene preguntas? Escriba a' }[language];
  return { subject, text: `${text}\n\n${contactLine} ${details.supportEmail}.` };
}
