import { compileWords, findSpans, joinTerms, type Span } from './spans';

const CONTEXT_LENGTH = 40;

const MONTH = joinTerms(`
  jan(?:uary)?, feb(?:ruary|rero)?, mar(?:ch|zo)?, apr(?:il)?, mayo?, jun(?:e|io)?, jul(?:y|io)?, aug(?:ust)?,
  sept?(?:ember|iembre)?, oct(?:ober|ubre)?, nov(?:ember|iembre)?, dec(?:ember)?, ene(?:ro)?, abr(?:il)?,
  ago(?:sto)?, dic(?:iembre)?`);
const DAY = '(?:\\d{1,2}(?:st|nd|rd|th|ro)?|primero)';
const SEPARATOR = "(?:[ ,./'-]{1,3}(?:(?:of|del?) )?)";
const NAMED_MONTH_AND_DAY = `(?:${MONTH}${SEPARATOR}${DAY}|${DAY}${SEPARATOR}?${MONTH})`;
const MONTH_AND_DAY = `(?:${NAMED_MONTH_AND_DAY}|\\d{1,2}${SEPARATOR}\\d{1,2})`;
const PAST_YEAR = '(?:19\\d\\d|[3-9]\\d)';
const ISO_DATE = '19\\d\\d[/.-]\\d{1,2}[/.-]\\d{1,2}';
const PAST_DATE = `(?:${ISO_DATE}|${MONTH_AND_DAY}${SEPARATOR}?${PAST_YEAR}|(?:${MONTH} (?:de )?)?19\\d\\d)`;

const BIRTH_DATE_LABEL = joinTerms(`
  d[./ ]?o[./ ]?b, date[ -]?of[ -]?b[ireu]{1,3}th?, b[ireu]{1,3}th?[ -]?date, b-?date, fecha (?:de? )?na[cs]~,
  f(?:ec|echa)?[./]? ?(?:de )?nac~, fdn, f[./]n, fn, na[cs]{1,2}imi?ento`);
const BIRTH_WORD = joinTerms('born(?! and), b[ireu]{2}th(?: ?day)?, b[ -]?day, bd, na[cs]i(?:o|d[oa])?, cumpl[ei]~');

const SPELLED_YEAR = '(?:nineteen (?:twenty|thirty|forty|fifty|sixty)|mil novecientos)';

const LABELLED_BIRTH_DATE = compileWords(
  `${BIRTH_DATE_LABEL}\\W{0,4}(?:(?:is|es|el) ){0,2}(?:${ISO_DATE}|${MONTH_AND_DAY}(?:${SEPARATOR}\\d{2,4})?|\\d{6,8})`,
  `(?:${BIRTH_DATE_LABEL}|${BIRTH_WORD})(?![a-z])[^\\d\\n]{0,${CONTEXT_LENGTH}}${PAST_DATE}`,
  `(?:born|nacio|nacid[oa]) (?:in |en (?:el )?)?'?[2-6]\\d`,
  `b\\. ?${PAST_DATE}`,
  `(?:born|nacio|nacid[oa]|${BIRTH_DATE_LABEL})\\b[^\\n]{0,${CONTEXT_LENGTH}}${SPELLED_YEAR}`,
  `(?:turn(?:s|ed|ing)|will be|cumpl(?:e|io|ira)) (?:[6-9]\\d|10\\d)(?: anos)? (?:on|el) ${MONTH_AND_DAY}`,
  `(?:birthday is|born on|nacio el|cumpleanos es el) ${MONTH_AND_DAY}(?!,? (?:de )?20|\\/20)`,
);
/** A full date in the decades when today's residents were born needs no label. */
const UNLABELLED_BIRTH_DATE = compileWords(
  `${NAMED_MONTH_AND_DAY}${SEPARATOR}19[1-6]\\d`,
  '\\d{1,2}[ /.-]\\d{1,2}[ /.-]19[1-6]\\d',
  '[0-3]?\\d[/-][0-3]?\\d[/-](?:3[3-9]|[45]\\d)(?![/-])',
  '19[1-6]\\d-[01]\\d-[0-3]\\d',
);
const FOUNDING_CONTEXT = /\b(?:built|founded|opened|established|since|constru|funda|abri|desde)/;

const IDENTIFIER_LABEL = joinTerms(`
  mrn, mr(?= ?(?:[#:\\d]|no\\b|num)), m[.]r(?:[.]n)?, med[a-z]{0,5}[.]? ?rec[a-z]{0,5},
  rec(?:ord)?(?= ?(?:#|num|no\\b|id\\b|\\d)(?!ber of)), chart, emr, ehr, rx, prescription,
  (?:his|her|su) (?:record|case|member|account|passport|pasaporte|poliza|seguro|driver'?s license),
  (?:patient|resident|member|recipient|subscriber|beneficiary|insurance|hospital|hospice|pt|va|va claim) ?(?:id|number|num|no|account|acct|(?=#)),
  ssn?, s[.]s(?:[.]n)?, so[cs][a-z]{0,4}[.]? ?sec[a-z]{0,6}, (?:her|his|su|el) social,
  social(?= is| es| ?[:#]| \\d{3}), nss, seguro so[cs]ial,
  med[ia]?[ck](?:are|air|aire|aid|aide|ade|ad|er|eid|iad|ar), m'?ca(?:id|re), mcd, mcr, mbi, hicn, gold card,
  e[xs]pediente, exp(?= ?#| med), ficha, afiliad[oa], histori(?:a|al) (?:clinic|medic)[ao], record medico, hc, nhc,
  (?:numero|id) de(?:l)? (?:seguro|paciente|residente|miembro|beneficiari[oa]|record|historia|registro medico),
  (?:her|his) (?:policy|insurance|id), humana, aetna, tricare, cigna, wellcare, molina, uhc, bcbs, blue cross,
  sunshine health`);
const VALUE_INTRODUCTION = joinTerms(`
  is, are, es, son, ends in, ends with, ending in, ending, termina en, no`);
const IDENTIFIER_VALUE = '(?:\\d[ .-]?){4,14}\\d[a-z]?';

const LABELLED_IDENTIFIER = compileWords(
  `${IDENTIFIER_LABEL}(?![a-z])[^\\d\\n$?!]{0,${CONTEXT_LENGTH}}${IDENTIFIER_VALUE}`,
  `(?:mrn|ssn|nss|social|chart|medical record|expediente)(?: security)?(?: number)?\\W{0,4}(?:${VALUE_INTRODUCTION}\\W{1,2})?(?!20[0-3]\\d|1823)[a-z]{0,2}\\d{4}`,
  `(?:last (?:4|four)|ultimos (?:4|cuatro))[^\\d\\n]{0,15}(?:ssn?|social)[^\\d\\n]{0,20}\\d{4}`,
  `(?:ssn?|social) last (?:4|four)[^\\d\\n]{0,10}\\d{4}`,
);
const UNLABELLED_IDENTIFIER = compileWords(
  '(?:\\d{3}|xxx)[ ./-](?:\\d{2}|xx)[ ./-]\\d{4}(?!-)',
  // A Medicare Beneficiary Identifier.
  '[1-9][a-z][a-z\\d]\\d[ -]?[a-z][a-z\\d]\\d[ -]?[a-z]{2}\\d{2}',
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
