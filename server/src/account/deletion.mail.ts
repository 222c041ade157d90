import type { Language } from '../common/schemas.js';

export function buildDeletionMail(language: Language, purgeDelayDays: number) {
  return {
    en: {
      subject: 'Your Sabal account will be deleted',
      text: `You asked us to delete your Sabal account. You are signed out everywhere, and your posts and messages are hidden.\n\nYour data will be erased in ${purgeDelayDays} days. To keep your account, sign in before then and choose "Keep my account".`,
    },
    es: {
      subject: 'Su cuenta de Sabal se eliminará',
      text: `Usted pidió eliminar su cuenta de Sabal. Se cerró su sesión en todos sus teléfonos, y sus publicaciones y mensajes están ocultos.\n\nSus datos se borrarán en ${purgeDelayDays} días. Para conservar su cuenta, inicie sesión antes y elija "Conservar mi cuenta".`,
    },
  }[language];
}
