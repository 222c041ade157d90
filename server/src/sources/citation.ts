import { addToDate } from '../common/calendar-date.js';

/** The forms of a paragraph label, outermost first: `(1)`, `(a)` or `(aa)`, `1.`, `a.`, `(I)`. */
export const LABEL_PATTERNS = [/\(\d{1,3}\)/, /\([a-z]{1,4}\)/, /\d{1,3}\./, /[a-z]{1,2}\./, /\([IVX]{1,6}\)/];
export const ANY_LABEL_SOURCE = `(?:${LABEL_PATTERNS.map(({ source }) => source).join('|')})`;

// The pinpoint opens with a parenthesis, since `429.281.` would not show where the section number ends.
const CITATION_PATTERN = new RegExp(
  String.raw`^(?:(?<statute>\d{1,4}\.\d{2,6})|(?<rule>\d{1,2}[A-Z]{0,3}\d{0,2}-\d{1,3}\.\d{3,5})|(?<other>[A-Z]{2,10}-\d{1,4}))` +
    String.raw`(?:(?=\()${ANY_LABEL_SOURCE}{1,${LABEL_PATTERNS.length}})?$`,
);

export interface ParsedCitation {
  /** `other` is a section of a named publication, such as `POLICY-2`. */
  kind: 'statute' | 'rule' | 'other';
  sectionCitation: string;
}

/** Returns null unless `citation` has the form of `429.28`, `429.28(1)(k)` or `59A-36.010(3)(a)4.` */
export function parseCitation(citation: string): ParsedCitation | null {
  const { statute, rule, other } = CITATION_PATTERN.exec(citation)?.groups ?? {};
  if (statute) return { kind: 'statute', sectionCitation: statute };
  if (rule) return { kind: 'rule', sectionCitation: rule };
  return other ? { kind: 'other', sectionCitation: other } : null;
}

/** Returns `429.28` for `429.28(1)(k)`, and a malformed `citation` unchanged. */
export function getSectionCitation(citation: string): string {
  return parseCitation(citation)?.sectionCitation ?? citation;
}

export function formatCitationLabel(citation: string, publication: string | null = null): string {
  if (publication) return `${citation}, ${publication}`;
  const kind = parseCitation(citation)?.kind;
  if (kind === 'statute') return `s. ${citation}, F.S.`;
  return kind === 'rule' ? `Rule ${citation}, F.A.C.` : citation;
}

/** Links a statute in the edition of `date`. An edition appears after the year's session, so it counts from October. */
export function buildOfficialUrl(citation: string, date: string): string | null {
  const parsedCitation = parseCitation(citation);
  if (!parsedCitation || parsedCitation.kind === 'other') return null;
  const { kind, sectionCitation } = parsedCitation;
  if (kind === 'rule') return `https://www.flrules.org/gateway/ruleNo.asp?id=${sectionCitation}`;
  const editionYear = addToDate(date, { months: -9 }).slice(0, 4);
  return `https://www.flsenate.gov/Laws/Statutes/${editionYear}/${sectionCitation}`;
}
