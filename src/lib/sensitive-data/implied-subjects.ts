import { compileWords, findSpans, joinTerms, type Span } from './spans';

const CONTEXT_LENGTH = 50;

const SUBJECTLESS_OPENING = joinTerms(`
  tiene(?! que| licencia| cuarto| cama| patio), tuvo, padece, sufre, toma, usa,
  es(?= diabet| hipert| bipolar| alergi), esta (?:tomando|en|con), fue(?= diagnos| opera), has, takes, suffers,
  currently on, (?:was |just |recently )?(?=diagnosed), (?=diagnosticad[oa]\\b),
  resident(?:e)?(?= with| w| con| on| refus), patient(?= with| w| on), paciente(?= con| de), history of, h/o, (?=hx),
  allergic to, (?=alergic[oa])`);
/** A sentence that leaves out its subject, as Spanish and chart notes do. */
const OMITTED_SUBJECT = new RegExp(`(?:^|[.!\\n] {0,2})${SUBJECTLESS_OPENING}\\b`, 'g');

const HEALTH_ADJECTIVE = joinTerms(`
  diabetic, schizophrenic, esquizofrenic, bipolar, epileptic, incontinent, hipertens, anemic, allergic, alergic,
  alcoholic, bedbound, bedridden, encamad, hiv positive, suicidal, paralyzed, paralitic, dehydrated, deshidratad,
  ingresad, hospitalizad`);
/** Wording that is almost only said of one person, whoever the subject is. */
const PERSONAL_STATEMENT = compileWords(
  joinTerms(`
    threw up, vomited, passed out, fainted, choked, tested (?:positive|negative),
    (?:was|got) (?:hospitalized|diagnosed|baker acted|intubated), se (?:desmayo|fracturo|cayo|atraganto),
    (?:dio|salio) positiv[oa], s/p, c/o, (?:just|finally) (?:got|had|started) (?:an? )?(?:peg|foley|chemo),
    (?:is|was|es|quedo|esta) (?:an? |now |very |also |muy )?${HEALTH_ADJECTIVE}[oae]?(?! friendly| care)`),
);

/** Verbs in the singular that state a fact about somebody's health. */
const PATIENT_VERB = joinTerms(`
  has, has had, had, got, takes, took, (?:is|was|been|now|still|back|started|put) on, is (?:getting|having|taking),
  suffer(?:s|ed|ing) from, diagnosed with, came (?:back|down|in) with,
  (?:admitted|hospitalized|treated|sent out) (?:for|with), recovering from, died (?:of|from), developed, caught,
  refus(?:ed|es|ing), complain(?:s|ed|ing) of, battling, positive for, hx of, tiene, tenia, tuvo, toma, tomo,
  tomando, tomarse, padece(?: de)?, sufre de, sufrio, (?:esta|anda|sigue|amanecio|llego|regreso|vino) con,
  (?:murio|fallecio|operad[oa]) de, ingres(?:o|ad[oa]) (?:por|con), cogio, le (?:esta|estan|han|ha|van a) [a-z]~,
  (?:se )?le [a-z]~(?:o|on|an)`);
const MODIFIER = joinTerms(`
  an?, another, the, el, la, los, las, una?, otr[oa], su, much[oa], bad, severe, mild, early, late, advanced,
  moderate, chronic, some, new, really, very, type [12], [a-z]~ (?:and|y), (?:early|late)[ -](?:onset|stage), breast,
  lung, colon, skin, principio de`);
const NON_PATIENT = joinTerms(`
  we, i, you, it, we've, i've, nearly, almost, casi, nobody, no one, facility, home, house, alf, building, pharmacy,
  staff, chart, form, hogar, casa, centro, farmacia, personal, anybody, who, quien, se(?! le)`);
const PREDICATE_PREFIX = new RegExp(`\\b${PATIENT_VERB} (?:${MODIFIER} ){0,3}$`);
/** The verb belongs to the writer, a business or a figure of speech. */
const OTHER_SUBJECT = new RegExp(`\\b${NON_PATIENT} (?:[a-z]{1,8} )?${PATIENT_VERB} (?:${MODIFIER} ){0,3}$`);

const EPISODE_WORDING = joinTerms(`
  again, last night, this morning, overnight, (?:is|has been) (?:getting worse|worse|back|spreading), got worse,
  came back, spread, (?:was )?(?:increased|discontinued|held), x ?\\d~, otra vez, de nuevo, anoche,
  esta (?:manana|madrugada|peor), empeoro`);
/** Wording after a term that reports the course of one person's illness. */
const EPISODE_SUFFIX = new RegExp(`^(?:'s)? ${EPISODE_WORDING}\\b`);

function isReportedOfPerson(foldedText: string, { start, end }: Span): boolean {
  const prefix = foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  if (PREDICATE_PREFIX.test(prefix)) return !OTHER_SUBJECT.test(prefix);
  return EPISODE_SUFFIX.test(foldedText.slice(end, end + CONTEXT_LENGTH));
}

/** Returns an empty span wherever the grammar shows that one person is meant, even if no known word names them. */
export function findImpliedSubjects(foldedText: string, healthTerms: Span[]): Span[] {
  const indexes = [
    ...findSpans(foldedText, OMITTED_SUBJECT).map(({ end }) => end),
    ...findSpans(foldedText, PERSONAL_STATEMENT).map(({ start }) => start),
    ...healthTerms.filter((term) => isReportedOfPerson(foldedText, term)).map(({ start }) => start),
  ];
  return indexes.map((index) => ({ start: index, end: index }));
}
