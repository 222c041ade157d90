import { ABBREVIATIONS, MEASUREMENTS } from './clinical-notation';
import { BODY_PART_COMPLAINTS, CONDITIONS, MEDICAL_WORD_SHAPES, SYMPTOMS } from './conditions';
import { findMisspelledTerms } from './misspellings';
import { compileWords, findSpans, joinTerms, mergeSpans, type Span } from './spans';
import { DRUG_NAME_SHAPES, MEDICATIONS, TREATMENTS } from './treatments';

/** One expression for each list, since a single one of this size is too large for an engine to optimize. */
const TERM_PATTERNS = [
  CONDITIONS,
  SYMPTOMS,
  BODY_PART_COMPLAINTS,
  MEDICAL_WORD_SHAPES,
  TREATMENTS,
  MEDICATIONS,
  DRUG_NAME_SHAPES,
  MEASUREMENTS,
  ABBREVIATIONS,
].map((termList) => compileWords(joinTerms(termList)));

const SERVICE_NOUN = joinTerms(`
  care, unit, wing, program~, training, trainer, course, class~, certifi~, experience, education, specialist,
  educator, (?:is |are )?(?:welcome|accepted|ok), bienvenid~, statement, support, association, awareness, friendly,
  center, clinic, company, agency, provider, services?, nurses?, suppl~, vendor, polic(?:y|ies), rules?, control,
  management, checks?, license, residents, patients, clients, storage, logs?, signs?, neighborhood, community, floor,
  beds?, rooms?, hookups?, fees?, rates?, forms?, shots?, vaccin~, walk, talk, update, testing, chaplain,
  coordinator, director, marketer, valve, system, charity, fundraiser, research, foundation, month, prevention,
  screenings?, protocols?, procedures, workshop, seminar, in-?service, module, quiz, partners?, referrals?, reps?,
  liaison, team, business, concentrators?, tanks?, machines?, fridge, pens?, organizers?, crushers?, menus?, meals,
  diets, desserts, season, ward, wings, units, programs, requirements?, plans, experts?, facility, homes?,
  transport~`);

/** Matches the text after a health term when the two name a service, as in "dementia care". */
export const SERVICE_SUFFIX = new RegExp(`^(?:'?s)?(?:/aids)?[ -]${SERVICE_NOUN}\\b`);

export function findHealthTerms(foldedText: string): Span[] {
  return mergeSpans({
    listed: TERM_PATTERNS.flatMap((pattern) => findSpans(foldedText, pattern)),
    misspelled: findMisspelledTerms(foldedText),
  });
}
