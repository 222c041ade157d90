import { ANY_LABEL_SOURCE, LABEL_PATTERNS, parseCitation } from './citation.js';
import type { LegalParagraph } from './legal-paragraph.entity.js';

export type SplitParagraph = Omit<LegalParagraph, 'section' | 'changedOn'>;

const LABELLED_LINE_PATTERN = new RegExp(
  String.raw`^(?:(?<footnoteMarker>\d) (?=\())?(?<labels>${ANY_LABEL_SOURCE}+) (?<text>.+)$`,
);
const LABEL_PATTERN = new RegExp(ANY_LABEL_SOURCE, 'g');

function getLabelLevel(label: string): number {
  return LABEL_PATTERNS.findIndex((pattern) => pattern.test(label));
}

function parseLabelledLine(line: string) {
  const { footnoteMarker = null, labels = '', text = '' } = LABELLED_LINE_PATTERN.exec(line)?.groups ?? {};
  return { footnoteMarker, labels: labels.match(LABEL_PATTERN) ?? [], text };
}

/**
 * In a statute, unlabelled text after a list is flush-left text of the paragraph that encloses the list. In a rule, and
 * in a table, it continues the paragraph before it.
 */
function isContinuation(line: string, previousParagraph: SplitParagraph): boolean {
  const isStatute = parseCitation(previousParagraph.sectionCitation)?.kind === 'statute';
  return !isStatute || !previousParagraph.label || previousParagraph.text.endsWith(':') || line.includes(' | ');
}

/** Splits the trimmed, non-empty `lines` of a section's text into paragraphs with pinpoint citations. */
export function splitParagraphs(sectionCitation: string, lines: string[]): SplitParagraph[] {
  const paragraphs: SplitParagraph[] = [];
  let openLabels: string[] = [];

  function addParagraph(labelPath: string[], fields: Pick<SplitParagraph, 'label' | 'text' | 'footnoteMarker'>): void {
    const citation = sectionCitation + labelPath.join('');
    paragraphs.push({ sectionCitation, position: paragraphs.length, citation, depth: labelPath.length, ...fields });
  }

  for (const line of lines) {
    const { footnoteMarker, labels, text } = parseLabelledLine(line);
    const previousParagraph = paragraphs.at(-1);
    // A pinpoint opens with `(1)` or `(a)`, so a `1.` outside any subsection is plain text.
    if (labels[0] && (openLabels.length > 0 || getLabelLevel(labels[0]) <= 1)) {
      for (const [index, label] of labels.entries()) {
        openLabels = [...openLabels.filter((openLabel) => getLabelLevel(openLabel) < getLabelLevel(label)), label];
        addParagraph(openLabels, {
          label,
          text: index === labels.length - 1 ? text : '',
          footnoteMarker: index === 0 ? footnoteMarker : null,
        });
      }
    } else if (previousParagraph && isContinuation(line, previousParagraph)) {
      previousParagraph.text += `\n${line}`;
    } else {
      addParagraph(openLabels.slice(0, -1), { label: '', text: line, footnoteMarker: null });
    }
  }
  return paragraphs;
}
