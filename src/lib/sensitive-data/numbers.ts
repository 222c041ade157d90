import { compileWords, findSpans, joinTerms, type Span } from './spans';

const CONTEXT_LENGTH = 40;

const MONTH = joinTerms(`jan(?:uary)?, feb(?:ruary|rero)?, mar(?:ch|zo)?, apr(?:il)?, mayo?, jun(?:e|io)?, jul(?:y|io)?,
  aug(?:ust)?, sept?(?:ember|iembre)?, oct(?:ober|ubre)?, nov(?:ember|iembre)?, dec(?:ember)?, ene(?:ro)?, abr(?:il)?,
  ago(?:sto)?, dic(?:iembre)?`);
const DAY = '(?:\\d{1,2}(?:st|nd|rd|th|ro)?|primero)';
const SEPARATOR = "(?:[ ,./'-]{1,3}(?:(?:of|del?) )?)";
const NAMED_MONTH_AND_DAY = `(?:${MONTH}${SEPARATOR}${DAY}|${DAY}${SEPARATOR}?${MONTH})`;
const MONTH_AND_DAY = `(?:${NAMED_MONTH_AND_DAY}|\\d{1,2}${SEPARATOR}\\d{1,2})`;
const PAST_YEAR = '(?:19\\d\\d|[3-9]\\d)';
const ISO_DATE = '19\\d\\d[/.-]\\d{1,2}[/.-]\\d{1,2}';
const PAST_DATE = `(?:${ISO_DATE}|${MONTH_AND_DAY}${SEPARATOR}?${PAST_YEAR}|(?:${MONTH} (?:de )?)?19\\d\\d)`;

const BIRTH_DATE_LABEL =
  joinTerms(`d[./ ]?o[./ ]?b, date of b[ir][ir]th, birth[ -]?date, fecha de nac~, f(?:ec)?[.]? ?nac~,
  fdn, nacimiento`);
const BIRTH_WORD = joinTerms('born(?! and), birth, birthday, b-?day, naci(?:o|d[oa])?, cumple~');

const LABELLED_BIRTH_DATE = compileWords(
  `${BIRTH_DATE_LABEL}\\W{0,4}(?:(?:is|es|el) ){0,2}(?:${ISO_DATE}|${MONTH_AND_DAY}(?:${SEPARATOR}\\d{2,4})?|\\d{6,8})`,
  `(?:${BIRTH_DATE_LABEL}|${BIRTH_WORD})\\b[^\\d\\n]{0,${CONTEXT_LENGTH}}${PAST_DATE}`,
  `(?:birthday is|born on|nacio el|cumpleanos es el) ${MONTH_AND_DAY}(?!,? (?:de )?20|\\/20)`,
);
/** A full date in the decades when today's residents were born needs no label. */
const UNLABELLED_BIRTH_DATE = compileWords(
  `${NAMED_MONTH_AND_DAY}${SEPARATOR}19[1-6]\\d`,
  '\\d{1,2}[/.-]\\d{1,2}[/.-]19[1-6]\\d',
  '(?:0?[1-9]|1[0-2])/[0-3]?\\d/(?:3[3-9]|[45]\\d)',
  '19[1-6]\\d-[01]\\d-[0-3]\\d',
);
const FOUNDING_CONTEXT = /\b(?:built|founded|opened|established|since|constru|funda|abri|desde)/;

const IDENTIFIER_LABEL =
  joinTerms(`mrn, mr ?(?=#), m[.]r[.]n, med(?:ical)?[.]? ?rec(?:ord)?s?, record (?:number|no|id), chart,
  (?:patient|resident|member|recipient|subscriber|beneficiary|insurance|hospital|va|va claim) (?:id|number|no|account), ssn?,
  s[.]s(?:[.]n)?, soc(?:ial)?[.]? sec(?:urity)?, (?:her|his|su|el) social, social(?= is| es| ?[:#]), nss, seguro social,
  medica(?:re|id), mbi, hicn, gold card, expediente, histori(?:a|al) (?:clinic|medic)[ao], record medico, hc, nhc,
  (?:numero|id) de(?:l)? (?:paciente|miembro|afiliad[oa]|record|historia), (?:her|his) (?:policy|insurance|id),
  humana, aetna, tricare`);
const IDENTIFIER_VALUE = '(?:\\d[ .-]?){4,14}\\d[a-z]?';
const MBI_LETTER = '[ac-hjkmnp-rt-y]';

const LABELLED_IDENTIFIER = compileWords(
  `${IDENTIFIER_LABEL}(?![a-z])[^\\d\\n$?!]{0,${CONTEXT_LENGTH}}${IDENTIFIER_VALUE}`,
  `(?:mrn|ssn|nss|social|chart|medical record|expediente)(?: security)?(?: number)?\\W{0,4}(?:(?:is|are|es|son|ends in|ending in|termina en|no)\\W{1,2})?(?!20[0-3]\\d|1823)\\d{4}`,
);
const UNLABELLED_IDENTIFIER = compileWords(
  '(?:\\d{3}|xxx)-(?:\\d{2}|xx)-\\d{4}(?!-)',
  '\\d{3} \\d{2} \\d{4}',
  // A Medicare Beneficiary Identifier.
  `[1-9]${MBI_LETTER}[a-z\\d]\\d[ -]?${MBI_LETTER}[a-z\\d]\\d[ -]?${MBI_LETTER}{2}\\d{2}`,
);
const BUSINESS_CONTEXT =
  /\b(?:provider|proveedor|ahca|npi|ein|licen[sc]|permit|invoice|factura|vendor|phone|fax|call|llam|tel|hotline|line|office|oficina|rule|statute)|\b(?:4\d\d\.\d|\d{3}[ .-]\d{3}[ .-]\d{4}\b|20[23]\d-)/;

/** An ICD-10 code with its decimal part, such as G30.9. */
export const DIAGNOSIS_CODE = compileWords('[a-tz]\\d\\d\\.\\d{1,3}');

export function findBirthDates(foldedText: string): Span[] {
  const unlabelledSpans = findSpans(foldedText, UNLABELLED_BIRTH_DATE).filter(
    ({ start }) => !FOUNDING_CONTEXT.test(foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start)),
  );
  return [...findSpans(foldedText, LABELLED_BIRTH_DATE), ...unlabelledSpans];
}

export function findIdentifiers(foldedText: string): Span[] {
  // The context starts early enough to include "proveedor de" before "Medicaid".
  const labelledSpans = findSpans(foldedText, LABELLED_IDENTIFIER).filter(
    ({ start, end }) => !BUSINESS_CONTEXT.test(foldedText.slice(Math.max(0, start - 15), end)),
  );
  return [...labelledSpans, ...findSpans(foldedText, UNLABELLED_IDENTIFIER)];
}
