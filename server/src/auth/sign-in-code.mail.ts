import type { Language } from '../common/schemas.js';

export function buildSignInCodeMail(language: Language, code: string) {
  return {
    en: {
      subject: `${code} is your Sabal code`,
      text: `Your Sabal code is ${code}.\n\nIt works once, for 10 minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this e-mail.`,
    },
    es: {
      subject: `${code} es su código de Sabal`,
      text: `Su código de Sabal es ${code}.\n\nSirve una sola vez, durante 10 minutos. No lo comparta con nadie. Si usted no lo pidió, puede ignorar este correo.`,
    },
  }[language];
}
