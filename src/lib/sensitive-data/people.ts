import { FIRST_NAMES } from './first-names';
import { HEALTH_TERM } from './health-terms';
import { compileWords, findSpans, joinTerms, type Span } from './spans';

const FIRST_NAME = joinTerms(FIRST_NAMES);
const WORD = '[a-z]{1,20}';
const TITLE = joinTerms('mrs?, ms(?! and| or| since), miss, mister, sra?, srta, senora?, senorita, dona?');
const TITLED_NAME = `${TITLE}(?:\\. ?| )${WORD}`;
const RESIDENT = joinTerms(
  'residente?, patient, paciente, cliente?, pt, applicant, referral, admit, admission, roommate',
);
const RELATIVE =
  joinTerms(`mom, mother, dad, father, husband, wife, aunt, uncle, brother, sister, son, daughter, cousin,
  grand(?:ma|pa|mother|father), neighbor, friend, partner, mama, madre, papa, padre, espos[oa], marido, ti[oa],
  abuel(?:it)?[oa], herman[oa], suegr[oa], hij[oa], prim[oa], vecin[oa], amig[oa]`);
const ADULT = joinTerms('lady, gentleman, woman, man, guy, female, male, veteran, senora?, viejit[oa], ancian[oa]');

const INDIVIDUAL = compileWords(
  TITLED_NAME,
  FIRST_NAME,
  `(?:my|our|her|his|their|mi|su|nuestr[oa]|(?:la|el)(?= ${RELATIVE} de)) (?:${WORD} )?${RELATIVE}`,
  `(?:my|our|this|that|new|newest|mi|nuestr[oa]|est[ea]|nuev[oa]) (?:${RESIDENT}|${ADULT})(?! (?:rights|handbook|contract|council|record|file))`,
  `(?:i have|i've got|we have|tengo|tenemos|sending you) (?:an?|una?|one) (?:${RESIDENT}|${ADULT})`,
  `(?:the|la|el|al) ${ADULT}`,
  `${RESIDENT}(?= in (?:room|bed|\\d)| del? (?:cuarto|la (?:habitacion|cama)|\\d)| [a-z]\\.[a-z]| ?[:#])`,
  `(?:room|rm|bed|cuarto|cama) \\d{1,3}[a-d]?(?='s| (?:is on|takes|was diagnosed|toma))`,
  'mom|dad|grandma|grandpa|mami|papi|abuel[oa]|pt',
  '(?:one of (?:my|our|the)|un[oa] de (?:mis|nuestr[oa]s|l[oa]s)) (?:resident|patient|pacient|client)e?s',
  '(?:mother|father)[ -]in[ -]law',
  // An age.
  '(?:[6-9]\\d|10\\d)(?=, (?:with|has|con|tiene)\\b)|aged? (?:[6-9]\\d|10\\d)(?! and| or|[+])',
  '(?:[5-9]\\d|10\\d)(?:[ -]?(?:y/?o|y\\.o|yrs?[ -]old|years?[ -]old|anos(?! de| o mas| en))|[mf]| (?:fe)?male)',
);

const PERSON_VERB =
  joinTerms(`has, had, is, was, takes, took, uses, needs, gets, got, suffers, refuse[sd], fell, tested,
  started, came back, went, missed, wears, tiene, tuvo, toma, usa, necesita, padece, sufre, es, esta, fue, le, se`);
const NOT_A_NAME =
  joinTerms(`it, this, that, there, here, what, which, who, where, when, how, why, if, and, but, or, so, also, we, i,
  you, they, he, she, the, one, each, every~, any~, some~, no~, all, most, now, today, still, just, room, house, home, staff,
  care, training, facility, pharmacy, price, rate, rent, state, florida, ahca, medica(?:re|id), walgreens, walmart, publix,
  que, quien, cual, como, cuando, cuanto~, donde, si, ya, y, pero, aqui, hoy, ahora, tambien, solo, eso, esto, usted,
  alguien, nadie, cada, todo, casa, centro, cuarto, farmacia, precio, let, miami, hialeah, tampa, orlando, level, stage, type, hospital, rule, agency, yes, [a-z]~day,
   [a-z]~(?:ing|ion|ment|ty|cy)`);
const CAPITALIZED_WORD = /[A-ZÁÉÍÓÚ][a-záéíóúüñ]{2,15}/g;
const NAME_CONTEXT_LENGTH = 20;
const BEFORE_NAME = new RegExp(`\\b(?:${RESIDENT}|admitted|admitting|give|gave|named|llama|cayo|a)[,:]? $`);
const AFTER_NAME = new RegExp(`^(?:,? \\(?(?:[5-9]\\d|10\\d)[,)]| ${PERSON_VERB}\\b|'s )`);
const EXCLUDED_NAME = new RegExp(`^${NOT_A_NAME}$`);

const PRONOUN = compileWords(
  joinTerms(`he, she, him, his, her, ella, el(?= (?:tiene|es|esta|toma|usa|padece|sufre|fue|necesita)\\b),
    (?:(?:the|el|la|al) )?${RESIDENT}(?= (?:has|had|is|was|takes|fell|tiene|tuvo|toma|padece|sufre|fue|es|esta|le)\\b),
    l[eoa](?= (?:dio|[a-z]~(?:aron|ieron|amos|imos)|dan|toca|receto|diagnostico)\\b), su (?:diagnostico|dosis)`),
);

/** A sentence that leaves out its subject, as Spanish and chart notes do. */
const IMPLIED_SUBJECT = new RegExp(
  `(?:^|[.!\\n] {0,2})${joinTerms(`tiene(?! que| licencia| cuarto| cama| patio), tuvo, padece, sufre, toma, usa, es(?= diabet| hipert| bipolar| alergi), esta (?:tomando|en|con),
    fue(?= diagnos| opera), has, takes, suffers, currently on, (?:was |just |recently )?(?=diagnosed), (?=diagnosticad[oa]\\b),
    history of, h/o, (?=hx), allergic to, (?=alergic[oa])`)}\\b`,
  'g',
);
const CHART_LABEL = compileWords(
  'dx|(?:primary|admitting) diagnosis',
  '(?:diagnos[ie]s|diagnosticos?|meds|medications?|medicamentos|allergies|alergias|pmh|hx|name|nombre)(?= ?:)',
);

const PROFESSION =
  joinTerms(`pharmacist, nurse, doctor, administrator, owner, manager, trainer, surveyor, consultant, cna,
  med tech, enfermer[oa], administradora?, duen[oa], inspectora?`);
/** Someone who works with residents, or a business with a person's name. */
const PROFESSIONAL = compileWords(
  `${joinTerms(`dra?, doctora?, nurse, enfermer[oa], administrator, administradora?, owner, ask for, call, contact, text, hi,
    hello, dear, thanks, hola, gracias, llam(?:e|en|ar) a, pregunte por, st, saint, santa, san, casa, villa`)}[.,]? (?:(?:la|el) )?(?:${TITLED_NAME}|${FIRST_NAME})`,
  `dra?\\.? ${WORD}`,
  `(?:${TITLED_NAME}|${FIRST_NAME}|s?he|ella),? (?:from ahca|(?:is |es )?(?:our|the|an?|nuestr[oa]|la|el) (?:new )?${PROFESSION})`,
  `${FIRST_NAME}(?:'s)?(?: ${WORD})? (?:manor|house|home|place|gardens?|villas?|alf|pharmacy|center)`,
);

const NAMED_RESIDENT = compileWords(
  `(?:residente?|patient|paciente)[,:]? (?:named |name: )?(?:${TITLED_NAME}|${FIRST_NAME})`,
);

function isUsedAsName(foldedText: string, { start, end }: Span): boolean {
  const hasNameContext =
    AFTER_NAME.test(foldedText.slice(end, end + NAME_CONTEXT_LENGTH)) ||
    BEFORE_NAME.test(foldedText.slice(Math.max(0, start - NAME_CONTEXT_LENGTH), start));
  const word = foldedText.slice(start, end);
  return hasNameContext && !EXCLUDED_NAME.test(word) && word.search(HEALTH_TERM) === -1;
}

/** Finds mentions of one particular person. */
export function findIndividuals(text: string, foldedText: string): Span[] {
  const unlistedNames = findSpans(text, CAPITALIZED_WORD).filter((word) => isUsedAsName(foldedText, word));
  return [...findSpans(foldedText, INDIVIDUAL), ...unlistedNames, ...findSpans(foldedText, CHART_LABEL)];
}

/** Finds references to a person whom the text may or may not have identified. */
export function findPronouns(foldedText: string): Span[] {
  const impliedSubjects = findSpans(foldedText, IMPLIED_SUBJECT).map(({ end }) => ({ start: end, end }));
  return [...findSpans(foldedText, PRONOUN), ...impliedSubjects];
}

export function findProfessionals(foldedText: string): Span[] {
  return findSpans(foldedText, PROFESSIONAL);
}

export function findResidentNames(foldedText: string): Span[] {
  return findSpans(foldedText, NAMED_RESIDENT);
}
