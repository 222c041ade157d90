import type { Language } from '../common/schemas.js';
import type { StoreLink } from '../config/store-links.js';
import type { MemberRole } from './membership.entity.js';

interface InviteMailValues {
  facilityName: string;
  role: MemberRole;
  email: string;
  storeLinks: StoreLink[];
}

export function buildInviteMail(language: Language, { facilityName, role, email, storeLinks }: InviteMailValues) {
  const isStaff = role === 'staff';
  const linkLines = storeLinks.map(({ label, url }) => `${label}: ${url}`);
  return {
    en: {
      subject: `You're invited to join ${facilityName} on Sabal`,
      text: [
        isStaff
          ? `${facilityName} invited you to Sabal as a staff member, to do your training on your phone.`
          : `${facilityName} invited you to Sabal as a manager, to work on its checklists and staff training.`,
        `To join, get the Sabal app and sign in, or create an account, with this address: ${email}`,
        ...linkLines,
        "If you weren't expecting this, you can ignore this e-mail.",
      ].join('\n\n'),
    },
    es: {
      subject: `Le invitaron a unirse a ${facilityName} en Sabal`,
      text: [
        isStaff
          ? `${facilityName} le invitó a Sabal como parte del personal, para hacer su capacitación desde su teléfono.`
          : `${facilityName} le invitó a Sabal como gerente, para trabajar en sus listas y en la capacitación del personal.`,
        `Para unirse, descargue la aplicación Sabal e inicie sesión, o cree una cuenta, con esta dirección: ${email}`,
        ...linkLines,
        'Si no esperaba esta invitación, puede ignorar este correo.',
      ].join('\n\n'),
    },
  }[language];
}
