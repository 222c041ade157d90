import type { Language } from '../common/schemas.js';

export function buildTransferMail(language: Language, facilityName: string) {
  return {
    en: {
      subject: `You now own ${facilityName} on Sabal`,
      text: `Ownership of the ${facilityName} workspace was transferred to you. Its checklists, members and training stay as they were.\n\nTo post rooms, open the facility in the directory and file your own claim.`,
    },
    es: {
      subject: `${facilityName} ahora es suyo en Sabal`,
      text: `Se le transfirió la propiedad del espacio de ${facilityName}. Sus listas, miembros y capacitación siguen igual.\n\nPara publicar cuartos, abra el centro en el directorio y envíe su propio reclamo.`,
    },
  }[language];
}
