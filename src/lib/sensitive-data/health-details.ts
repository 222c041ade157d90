import { findHealthTerms, SERVICE_SUFFIX } from './health-terms';
import { findImpliedSubjects } from './implied-subjects';
import { DIAGNOSIS_CODE } from './numbers';
import { findIndividuals, findProfessionals, findPronouns, findUnlistedNames } from './people';
import { compileWords, findSpans, joinTerms, mergeSpans, type Span } from './spans';

const CONTEXT_LENGTH = 30;
/** After these words a service such as "hospice care" is one that somebody receives. */
const RECEIVING_PREFIX =
  /\b(?:needs|receiv(?:es|ing)|gets|getting|got|refused|requires|is on|'s on|under|started|placed on|put on|his|her|recibe|necesita) (?:an? )?$/;

/** People in general. A pronoun after one of these refers to nobody in particular. */
const GENERIC_PERSON = compileWords(
  joinTerms(`
    (?:an?|any|each|every|una?|cada|algun) (?:new )?(?:residente?|person|persona|patient|paciente|cliente?|senior|employee|aide|caregiver),
    resident(?:e?s), patients, pacientes, cliente?s, people(?! to), personas(?! para), seniors, adult(?:o?s),
    famil(?:ies|ias), those, some(?:one|body), anyone, alguien, quienes,
    your (?:mom|mother|dad|father|parent|loved one|husband|wife|client), loved ones?, ser querido, si su [a-z]~,
    (?:if|when|si|cuando) (?:the|el|la) (?:residente?|patient|paciente)`),
);

/** Wording about a service, a skill or a rule. */
const SERVICE_CONTEXT = compileWords(
  joinTerms(`
    we (?:also |do |can |now )?(?:offer|accept|take|provide|handle|serve|welcome|speciali[sz]e)(?! h(?:er|im)),
    speciali[sz]~, experienced?(?! an? ), trained, training, certified, certifica~, teach~, taught,
    (?:class|course|talk|seminar|workshop|webinar)(?:e?s)?(?! of), treats,
    works? (?:with(?! me| us| a therapist)|at|for(?! me| us)|in), worked, knows (?:how|about),
    (?:can|may) (?:give|administer|assist|handle), sells, delivers, (?:good|great) with, questions? about,
    asked about(?! his| her), ofrece~, aceptamos, atendemos, cuidamos, brindamos, trabaja~, especiali~, experiencia,
    cursos?, clases?, charla, taller, capacita~, entrena~, cuidados? (?:de|para), unidad de, programa, centro de,
    servicios? de, (?:ideal|perfect|suitable|great|good|equipped|set up) for,
    (?:ideal|perfect[oa]|apt[oa]|equipad[oa]) para, studies, studying, estudia~, referrals from,
    from(?= hospice (?:is|came|will|called)), (?:enfermer[oa]|agencia|compania) de, wrote, (?:walk|runn)ing for,
    raising money, expert~, dirige, ensena, imparte, vende, pregunt[ao] (?:por|sobre)`),
);

const SENTENCE_END = /[.!?](?=\s)|\n/g;

function findMentions(text: string, foldedText: string) {
  const terms = findHealthTerms(foldedText);
  function isServiceName({ start, end }: Span): boolean {
    return (
      SERVICE_SUFFIX.test(foldedText.slice(end, end + CONTEXT_LENGTH)) &&
      !RECEIVING_PREFIX.test(foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start))
    );
  }
  // A term outranks a name, so that "Dementia is common" has no person as its subject.
  const unlistedNames = mergeSpans({ term: terms, name: findUnlistedNames(text, foldedText) }).filter(
    ({ kind }) => kind === 'name',
  );
  const subjects = mergeSpans({
    professional: findProfessionals(foldedText),
    individual: [...findIndividuals(text, foldedText), ...unlistedNames],
    pronoun: [...findPronouns(foldedText), ...findImpliedSubjects(foldedText, terms)],
    generic: findSpans(foldedText, GENERIC_PERSON),
    service: [...findSpans(foldedText, SERVICE_CONTEXT), ...terms.filter(isServiceName)],
    sentenceEnd: findSpans(foldedText, SENTENCE_END),
  });
  // Terms are not merged with subjects, since a term such as "her pulse" contains its subject.
  const termMentions = terms.map((term) => ({ ...term, kind: 'term' as const }));
  return [...subjects, ...termMentions].sort((first, second) => first.start - second.start);
}

/**
 * Finds the health terms that describe one person, which is what separates "she has dementia" from "we accept
 * residents with dementia". A term belongs to the last subject before it, or else to the first one in its sentence.
 */
export function findHealthDetails(text: string, foldedText: string): Span[] {
  const details = findSpans(foldedText, DIAGNOSIS_CODE);
  let subject: 'individual' | 'generic' | 'service' | null = null;
  let unassignedTerms: Span[] = [];
  for (const mention of findMentions(text, foldedText)) {
    const { kind } = mention;
    if (kind === 'individual' || (kind === 'pronoun' && subject !== 'generic')) {
      subject = 'individual';
      for (const term of unassignedTerms) details.push(term);
    } else if (kind === 'generic' || kind === 'service') subject = kind;
    else if (kind === 'sentenceEnd' && subject !== 'individual') subject = null;
    else if (kind === 'term' && subject === 'individual') details.push(mention);
    else if (kind === 'term' && subject === null) unassignedTerms.push(mention);
    if (subject !== null || kind === 'sentenceEnd') unassignedTerms = [];
  }
  return details;
}
