import { findHealthDetails } from './sensitive-data/health-details';
import { findBirthDates, findIdentifiers } from './sensitive-data/numbers';
import { findResidentNames } from './sensitive-data/people';
import { foldText, mergeSpans } from './sensitive-data/spans';

export interface SensitiveMatch {
  kind: 'birthDate' | 'identifier' | 'healthDetail' | 'residentName';
  /** The matched part of the text, as typed. */
  text: string;
  index: number;
}

/** Finds what looks like a resident's private details, in English or Spanish. Matches are in order and never overlap. */
export function findSensitiveData(text: string): SensitiveMatch[] {
  const foldedText = foldText(text);
  const spans = mergeSpans({
    birthDate: findBirthDates(foldedText),
    identifier: findIdentifiers(foldedText),
    healthDetail: findHealthDetails(text, foldedText),
    residentName: findResidentNames(foldedText),
  });
  return spans.map(({ kind, start, end }) => ({ kind, text: text.slice(start, end), index: start }));
}
