import type { Language } from '../common/schemas.js';
import type { Operator } from './legal-pages.schemas.js';
import type { WebPage } from './render-page.js';

export function buildSupportPage({ name, supportEmail }: Operator, language: Language): WebPage {
  return {
    en: {
      title: 'Support',
      sections: [
        {
          paragraphs: [
            `${name} supports Sabal. Write to ${supportEmail}, and leave resident details out of your message.`,
          ],
        },
        {
          heading: 'My code did not arrive',
          paragraphs: ['Check your spam, then ask for a new code. Only the newest code works, for 10 minutes.'],
        },
        {
          heading: 'My license details are wrong',
          paragraphs: [
            "They come from AHCA's list. Once your claim is confirmed, request a license check on your facility's page.",
          ],
        },
        {
          heading: 'My exam prep is locked',
          paragraphs: ['Sign in with the e-mail address that you used for the purchase.'],
        },
        {
          heading: 'Someone is misusing Sabal',
          paragraphs: ['Open the menu on the post, room or message, and choose Report or Block.'],
        },
        {
          heading: 'My account is suspended and I want to delete it',
          paragraphs: [
            `Use the deletion link on this page. If you own a facility with other members, write to ${supportEmail} from your account's address instead. Say which member should become the owner, or that the members should be removed. We will confirm with you and delete the account.`,
          ],
        },
      ],
    },
    es: {
      title: 'Ayuda',
      sections: [
        { paragraphs: [`${name} da soporte a Sabal. Escriba a ${supportEmail} y no incluya datos de residentes.`] },
        {
          heading: 'No me llegó el código',
          paragraphs: [
            'Revise el correo no deseado y pida un código nuevo. Solo sirve el más reciente, durante 10 minutos.',
          ],
        },
        {
          heading: 'Los datos de mi licencia están mal',
          paragraphs: [
            'Provienen de la lista de AHCA. Cuando se confirme su solicitud, pida una verificación de licencia en la página de su centro.',
          ],
        },
        {
          heading: 'Mi preparación para el examen está bloqueada',
          paragraphs: ['Inicie sesión con el correo que usó para la compra.'],
        },
        {
          heading: 'Alguien está usando mal Sabal',
          paragraphs: ['Abra el menú de la publicación, el cuarto o el mensaje, y elija Reportar o Bloquear.'],
        },
        {
          heading: 'Mi cuenta está suspendida y quiero eliminarla',
          paragraphs: [
            `Use el enlace para eliminar la cuenta en esta página. Si es propietario de un centro con otros miembros, escriba a ${supportEmail} desde el correo de su cuenta. Indique qué miembro será el nuevo propietario, o que se quite a los miembros. Lo confirmaremos con usted y eliminaremos la cuenta.`,
          ],
        },
      ],
    },
  }[language];
}
