import type { Language } from '../common/schemas.js';
import type { Config } from '../config/config.js';
import { listStoreLinks } from '../config/store-links.js';
import type { WebPage } from './render-page.js';

const TEXT = {
  en: {
    title: 'Florida assisted living, all in one place',
    paragraphs: [
      'Fill rooms, prepare for your survey, train your staff and study for the core exam.',
      'Find Sabal in your phone’s app store.',
    ],
  },
  es: {
    title: 'La vida asistida de Florida, en un solo lugar',
    paragraphs: [
      'Ocupe sus cuartos, prepárese para la inspección, capacite a su personal y estudie para el examen.',
      'Busque Sabal en la tienda de aplicaciones de su teléfono.',
    ],
  },
};

/** The page behind the link that "Share the app" sends. */
export function buildDownloadPage(config: Config, language: Language): WebPage {
  const { title, paragraphs } = TEXT[language];
  return { title, sections: [{ paragraphs }], links: listStoreLinks(config) };
}
