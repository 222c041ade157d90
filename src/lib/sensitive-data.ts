export interface SensitiveMatch {
  kind: 'birthDate' | 'identifier' | 'healthDetail' | 'residentName';
  /** The matched part of the text, as typed. */
  text: string;
  index: number;
}

const PATTERNS: [SensitiveMatch['kind'], RegExp][] = [
  ['birthDate', /\b(?:dob|date of birth|born|fecha de nacimiento)\W{1,4}\d[\d/.-]{3,9}/gi],
  ['identifier', /\b(?:(?:mrn|ssn|expediente)\W{1,4}\d{4,12}|\d{3}-\d{2}-\d{4})\b/gi],
  ['healthDetail', /\b(?:diagnosed with|diagnosticad[oa] con) \S{1,30}/gi],
];

/** Finds what looks like a resident's private details. */
export function findSensitiveData(text: string): SensitiveMatch[] {
  return PATTERNS.flatMap(([kind, pattern]) =>
    Array.from(text.matchAll(pattern), (match) => ({ kind, text: match[0], index: match.index })),
  );
}
