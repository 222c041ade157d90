import type { Language } from '../common/schemas.js';
import type { Operator } from './legal-pages.schemas.js';
import type { WebPage } from './render-page.js';

export function buildTermsPage({ name, supportEmail }: Operator, language: Language): WebPage {
  return {
    en: {
      title: 'Terms of use',
      sections: [
        {
          paragraphs: [
            `Sabal is provided by ${name} for adults who work in, or study for, assisted living in Florida. By creating an account you accept these terms.`,
          ],
        },
        {
          heading: 'Not advice or certification',
          paragraphs: [
            'The library, questions, training, recordings and assistant are educational. They were written and translated by an AI model from the legal text that they cite, and have had no legal review. They are not legal or medical advice, and do not guarantee compliance, a survey result or an exam result.',
            'Training in Sabal is internal to your facility. It gives no continuing education credit or certification. A reminder or checklist is not an inspection finding. Sabal is not affiliated with the Agency for Health Care Administration (AHCA).',
          ],
        },
        {
          heading: 'Facilities and rooms',
          paragraphs: [
            "License details come from AHCA's public list on the date shown, and can be out of date. Listings and room posts come from facilities. Sabal does not confirm availability, recommend a facility or take part in a placement. Contact the facility to confirm.",
            'Claim a facility only if you are authorized to act for it.',
          ],
        },
        {
          heading: 'What you may not post',
          paragraphs: [
            'Keep resident names, medical records and other private details out of posts, messages and assistant questions. Do not post anything false, unlawful, hateful or harassing, do not pose as someone else, and do not send spam.',
            'You can report content and block an account in the app. Moderators may hide content and suspend accounts that break these terms.',
          ],
        },
        {
          heading: 'Your content and account',
          paragraphs: [
            `What you write stays yours. You allow ${name} to store it and show it to the people you share it with. You can export your data or delete your account in Settings at any time.`,
          ],
        },
        {
          heading: 'The service',
          paragraphs: [
            `Sabal is provided as is, and may change or be unavailable. To the extent that the law allows, ${name} is not liable for decisions made from its content. Florida law governs these terms.`,
          ],
        },
        { heading: 'Contact', paragraphs: [`Write to ${supportEmail}.`] },
      ],
    },
    es: {
      title: 'Términos de uso',
      sections: [
        {
          paragraphs: [
            `${name} ofrece Sabal a los adultos que trabajan o estudian en el sector de vida asistida de Florida. Al crear una cuenta, usted acepta estos términos.`,
          ],
        },
        {
          heading: 'No es asesoría ni certificación',
          paragraphs: [
            'La biblioteca, las preguntas, la capacitación, las grabaciones y el asistente son educativos. Un modelo de IA los redactó y tradujo a partir del texto legal que citan, y no han tenido revisión legal. No son asesoría legal ni médica, y no garantizan el cumplimiento ni el resultado de una inspección o un examen.',
            'La capacitación en Sabal es interna de su centro. No otorga créditos de educación continua ni certificación. Un recordatorio o una lista no es un hallazgo de inspección. Sabal no está afiliada a la Agencia para la Administración del Cuidado de la Salud (AHCA).',
          ],
        },
        {
          heading: 'Centros y cuartos',
          paragraphs: [
            'Los datos de licencia provienen de la lista pública de AHCA en la fecha indicada y pueden estar desactualizados. Las fichas y los anuncios de cuartos provienen de los centros. Sabal no confirma la disponibilidad, no recomienda centros ni participa en una ubicación. Confirme con el centro.',
            'Reclame un centro solo si tiene autorización para representarlo.',
          ],
        },
        {
          heading: 'Lo que no puede publicar',
          paragraphs: [
            'No incluya nombres de residentes, expedientes médicos ni otros datos privados en publicaciones, mensajes o preguntas al asistente. No publique nada falso, ilegal, de odio o de acoso, no se haga pasar por otra persona y no envíe spam.',
            'En la aplicación puede reportar contenido y bloquear una cuenta. Los moderadores pueden ocultar contenido y suspender las cuentas que incumplan estos términos.',
          ],
        },
        {
          heading: 'Su contenido y su cuenta',
          paragraphs: [
            `Lo que usted escribe sigue siendo suyo. Usted permite que ${name} lo guarde y lo muestre a las personas con quienes lo comparte. Puede exportar sus datos o eliminar su cuenta en Ajustes cuando quiera.`,
          ],
        },
        {
          heading: 'El servicio',
          paragraphs: [
            `Sabal se ofrece tal cual, y puede cambiar o no estar disponible. En la medida en que la ley lo permita, ${name} no responde por las decisiones tomadas a partir de su contenido. Estos términos se rigen por las leyes de Florida.`,
          ],
        },
        { heading: 'Contacto', paragraphs: [`Escriba a ${supportEmail}.`] },
      ],
    },
  }[language];
}
