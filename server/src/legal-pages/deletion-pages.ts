import { PURGE_DELAY_DAYS } from '../account/purge.service.js';
import type { Language } from '../common/schemas.js';
import type { WebPage } from './render-page.js';

const TEXT = {
  en: {
    title: 'Delete your Sabal account',
    introduction: `Your posts and messages are hidden at once, and your data is erased after ${PURGE_DELAY_DAYS} days. Signing in before then lets you cancel. We will e-mail you a code to confirm that the account is yours.`,
    emailLabel: 'E-mail',
    sendCode: 'Send code',
    codeSent: 'We sent a six-digit code to your address. It works for 10 minutes.',
    codeLabel: 'Six-digit code',
    deleteAccount: 'Delete my account',
    invalid_email: 'Enter an e-mail address like name@example.com.',
    too_many_codes: 'Too many tries for this address. Try again later.',
    wrong_code: 'That code is wrong or has expired.',
    requested: `Your account will be erased in ${PURGE_DELAY_DAYS} days. You are signed out everywhere.`,
    no_account: 'No Sabal account uses this address, so there is nothing to delete.',
    transfer_required:
      'You own a facility that has other members. In the app, transfer ownership to one of them or remove them, then try again. If your account is suspended, the Support link on this page says how we finish the deletion for you.',
  },
  es: {
    title: 'Elimine su cuenta de Sabal',
    introduction: `Sus publicaciones y mensajes se ocultan de inmediato, y sus datos se borran a los ${PURGE_DELAY_DAYS} días. Si inicia sesión antes, puede cancelar. Le enviaremos un código para confirmar que la cuenta es suya.`,
    emailLabel: 'Correo electrónico',
    sendCode: 'Enviar código',
    codeSent: 'Enviamos un código de seis dígitos a su correo. Sirve durante 10 minutos.',
    codeLabel: 'Código de seis dígitos',
    deleteAccount: 'Eliminar mi cuenta',
    invalid_email: 'Escriba un correo como nombre@ejemplo.com.',
    too_many_codes: 'Demasiados intentos con este correo. Intente más tarde.',
    wrong_code: 'El código es incorrecto o venció.',
    requested: `Su cuenta se borrará en ${PURGE_DELAY_DAYS} días. Se cerró su sesión en todos sus teléfonos.`,
    no_account: 'Ninguna cuenta de Sabal usa este correo, así que no hay nada que eliminar.',
    transfer_required:
      'Usted es propietario de un centro con otros miembros. En la aplicación, transfiera la propiedad a uno de ellos o quítelos, y vuelva a intentarlo. Si su cuenta está suspendida, el enlace Ayuda de esta página explica cómo la eliminamos por usted.',
  },
};

export function buildEmailPage(
  language: Language,
  email?: string,
  error?: 'invalid_email' | 'too_many_codes',
): WebPage {
  const text = TEXT[language];
  return {
    title: text.title,
    sections: [{ paragraphs: [text.introduction] }],
    form: {
      action: '/legal/delete-account',
      inputName: 'email',
      email,
      label: text.emailLabel,
      error: error && text[error],
      submitLabel: text.sendCode,
    },
  };
}

export function buildCodePage(language: Language, email: string, error?: 'wrong_code'): WebPage {
  const text = TEXT[language];
  return {
    title: text.title,
    sections: [{ paragraphs: [text.codeSent] }],
    form: {
      action: '/legal/delete-account/code',
      inputName: 'code',
      email,
      label: text.codeLabel,
      error: error && text[error],
      submitLabel: text.deleteAccount,
    },
  };
}

export function buildOutcomePage(
  language: Language,
  outcome: 'requested' | 'no_account' | 'transfer_required',
): WebPage {
  return { title: TEXT[language].title, sections: [{ paragraphs: [TEXT[language][outcome]] }] };
}
