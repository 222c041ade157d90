import { FIRST_NAMES } from './first-names';
import { compileWords, findSpans, joinTerms, type Span } from './spans';

const FIRST_NAME = joinTerms(FIRST_NAMES);
const WORD = '[a-z]{1,20}';
const TITLE = joinTerms(`
  mrs?, ms(?! (?:and|or|since|who|but|for|in|is|that|y)\\b), miss(?! (?:the|a|our|this|out|it|you)\\b), mister, sra?,
  srta, senora?, senorita, dona?`);
const TITLED_NAME = `${TITLE}(?:\\. ?| )${WORD}`;
const RESIDENT = joinTerms(`
  residente?, res, rsdt, patient, paciente, pte, client[ae]?, pt, applicant, referral, referid[oa], admit, admission,
  move-in, ingreso, prospect, candidat[eoa], room ?mate, companer[oa], occupant, tenant, inquilin[oa], huesped`);
const RELATIVE = joinTerms(`
  mom, mother, dad, father, husband, wife, aunt, uncle, brother, sister, son, daughter, cousin,
  grand(?:ma|pa|mother|father), neighbor, friend, partner, mama, madre, papa, padre, espos[oa], marido, ti[oa],
  abuel(?:it)?[oa], herman[oa], suegr[oa], hij[oa], prim[oa], vecin[oa], amig[oa], niece, nephew,
  grand(?:son|daughter), granny, nana, step(?:mom|mother|dad|father), spouse, (?:boy|girl)friend, sobrin[oa],
  niet[oa], cunad[oa], nuera, yerno, madrina, padrino, novi[oa], mujer, pareja`);
const EMPLOYEE = joinTerms(`
  aide, caregiver, cna, hha, cook, employee, housekeeper, driver, med tech, co-?worker, boss, emplead[oa],
  cuidadora?, cociner[oa], asistente, jef[ea]`);
const ADULT = joinTerms(`
  lady, gentleman, gent, woman, man, guy, gal, fellow, female, male, veteran, widow(?:er)?, senora?, sra?,
  viej(?:it)?[oa], ancian(?:it)?[oa], abuel(?:it)?[oa], dama, caballero, hombre, mujer, viud[oa], muchach[oa]`);
const ROOM = `${joinTerms('room, rm, bed, apt, unit, suite, cuarto, cama, habitacion, hab')}[.]? ?#?\\d{1,3}[a-d]?`;
const PLACEMENT_REQUEST = joinTerms(`
  (?:needs?|looking for|seeking|who has|anyone have) an? (?:${WORD} )?(?:bed|room|home|place|alf|opening) for,
  (?:busco|buscando|necesito) (?:${WORD} ){1,3}para`);

const INDIVIDUAL = compileWords(
  TITLED_NAME,
  FIRST_NAME,
  `(?:my|our|her|his|their|mi|su|nuestr[oa]|(?:la|el)(?= ${RELATIVE} de)) (?:${WORD} )?${RELATIVE}s?`,
  `(?:my|our|mi|nuestr[oa]) (?:${WORD} )?${EMPLOYEE}`,
  `(?:my|our|this|that|new|newest|current|mi|nuestr[oa]|est[ea]|es[ea]|nuev[oa]) (?:${RESIDENT}|${ADULT})(?! (?:rights|handbook|contract|council|record|file))`,
  `(?:have|got|had|admitted|tengo|tenemos|llego|sending you|placing|placement for) (?:an?|una?|one) (?:${WORD} )?(?:${RESIDENT}|${ADULT})`,
  `(?:the|la|el|al|del) (?:new |little |old |poor |other )?${ADULT}`,
  `(?:an?|una?|one) (?:${RESIDENT}|${ADULT})(?= (?:of (?:mine|ours)|mi[oa]|nuestr[oa]|here|fell|had|was|got|came|went|tested|just|tuvo|se cayo|fue)\\b)`,
  `${PLACEMENT_REQUEST} (?:an? |una? )?(?:${RESIDENT}|${ADULT})`,
  `the (?:new|other) (?:one|${RESIDENT})`,
  `(?:${ADULT}|the one) in (?:${ROOM}|#?\\d{1,3}[a-d]?)`,
  '(?:la|el|al) del? (?:la |cuarto |cama |habitacion ){0,2}\\d{1,3}[a-d]?',
  `${RESIDENT}(?= in (?:room|bed|\\d)| del? (?:cuarto|la (?:habitacion|cama)|\\d)| [a-z]\\.[a-z]| ?[:#])`,
  ROOM,
  'mom|dad|grandma|grandpa|mami|papi|abuel[oa]|pt|res|rsdt|pte|room ?mate',
  '(?:one of (?:my|our|the)|un[oa] de (?:mis|nuestr[oa]s|l[oa]s)) (?:resident|patient|pacient|client|ladi|aid|caregiver|guy|senor[ae]|abuel[oa]|viejit[oa]|emplead[oa])e?s',
  '(?:mother|father)[ -]in[ -]law',
  // An age.
  '(?:placement|referral|female|male|lady|man|woman)[:,] (?:[6-9]\\d|10\\d)',
  '(?:[6-9]\\d|10\\d)(?=, (?:with|has|con|tiene)\\b)|aged? (?:[6-9]\\d|10\\d)(?! and| or|[+])',
  '(?:[5-9]\\d|10\\d)(?:[ -]?(?:y/?o|y\\.o|yrs?[ -]old|years?[ -]old|anos(?! de| o mas| en))| ?[mf]| (?:fe)?male)',
  '(?:masc|fem|masculino|femenina|male|female|[mf])[ ,/.]{1,2}(?:de )?(?:[6-9]\\d|10\\d)',
);

/** Initials such as J.R., or a room such as #7 that starts a line. */
const SHORT_REFERENCE = /\b(?!U\.S|[AP]\.M|F\.[AS]|E\.R)[A-Z]\. ?[A-Z]\b|^#\d{1,3}\b/gm;

const PERSON_VERB = joinTerms(`
  has, had, is, was, takes, took, uses, needs, gets, got, suffers, refuse[sd], fell, tested, started, came back,
  keeps, broke, complain(?:s|ed), goes, stopped, developed, caught, passed, died, sigue, salio, amanecio, murio,
  went, missed, wears, tiene, tuvo, toma, usa, necesita, padece, sufre, es, esta, fue, le, se`);
const NOT_A_NAME = joinTerms(`
  it, this, that, there, here, what, which, who, where, when, how, why, if, and, but, or, so, also, we, i, you, they,
  he, she, the, one, each, every~, any~, some~, no~, all, most, now, today, still, just, room, house, home, staff,
  care, training, facility, pharmacy, price, rate, rent, state, florida, ahca, medica(?:re|id), walgreens, walmart,
  publix, que, quien, cual, como, cuando, cuanto~, donde, si, ya, y, pero, aqui, hoy, ahora, tambien, solo, eso,
  esto, usted, alguien, nadie, cada, todo, casa, centro, cuarto, farmacia, precio, let, miami, hialeah, tampa, level,
  stage, type, hospital, rule, agency, yes, nearly, almost, never, finally, [a-z]~day,
  [a-z]~(?:ing|ion|ment|ty|cy|ces|tes|ies|nts|ors)`);
const NAME_INTRODUCTION = joinTerms(`
  ${RESIDENT}, admitted, admitting, give, gave, sent, took, found, put, came for, update on, refill for, llevamos a,
  named, llama, cayo, a, pray for, prayers for, oren por, poor, pobre`);
const CAPITALIZED_WORD = /[A-ZÁÉÍÓÚ][a-záéíóúüñ]{2,15}/g;
const NAME_CONTEXT_LENGTH = 20;
const BEFORE_NAME = new RegExp(`\\b${NAME_INTRODUCTION}[,:]? $`);
const AFTER_NAME = new RegExp(`^(?:,? \\(?(?:[5-9]\\d|10\\d)[,)]| ${PERSON_VERB}\\b|'s )`);
const EXCLUDED_NAME = new RegExp(`^${NOT_A_NAME}$`);

const PRONOUN = compileWords(
  joinTerms(`
    he, she, him, his, her, ella,
    el(?= (?:tiene|es|esta|toma|usa|padece|sufre|fue|necesita|va|tuvo|se|no|ya|sigue)\\b),
    (?:(?:the|el|la|al) )?${RESIDENT}(?= (?:has|had|is|was|takes|fell|tiene|tuvo|toma|padece|sufre|fue|es|esta|le)\\b),
    the ${RESIDENT}'s(?! (?:rights|record|file|chart|family|room)),
    l[eoa](?= (?:dio|[a-z]~(?:aron|ieron|amos|imos)|dan|toca|receto|diagnostico)\\b),
    sus? (?:diagnosticos?|dosis|medicinas|pastillas|medico le), hes, shes, (?:him|her)self`),
);

const CHART_LABEL = compileWords(
  'dx|(?:primary|admitting) diagnosis',
  '(?:diagnos[ie]s|diagnosticos?|meds|medications?|medicamentos|allergies|alergias|pmh|hx|name|nombre)(?= ?:)',
);

const PROFESSION = joinTerms(`
  pharmacist, nurse, doctor, administrator, owner, manager, trainer, surveyor, consultant, cna, med tech,
  enfermer[oa], administradora?, duen[oa], inspectora?`);
/** Someone who works with residents, or a business with a person's name. */
const PROFESSIONAL = compileWords(
  `${joinTerms(`dra?, doctora?, nurse, enfermer[oa], administrator, administradora?, owner, ask for, call, contact, text, hi,
    hello, dear, thanks, hola, gracias, llam(?:e|en|ar) a, pregunte por, st, saint, santa, san, casa, villa`)}[.,]? (?:(?:la|el) )?(?:${TITLED_NAME}|${FIRST_NAME})`,
  `dra?\\.? ${WORD}`,
  `(?:can|may|does|should|must|puede) (?:my|our|mi) (?:${WORD} )?${EMPLOYEE}`,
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
  return hasNameContext && !EXCLUDED_NAME.test(foldedText.slice(start, end));
}

/** Finds mentions of one particular person. */
export function findIndividuals(text: string, foldedText: string): Span[] {
  return [
    ...findSpans(foldedText, INDIVIDUAL),
    ...findSpans(text, SHORT_REFERENCE),
    ...findSpans(foldedText, CHART_LABEL),
  ];
}

/** Finds capitalized words that the words around them mark as names. */
export function findUnlistedNames(text: string, foldedText: string): Span[] {
  return findSpans(text, CAPITALIZED_WORD).filter((word) => isUsedAsName(foldedText, word));
}

/** Finds references to a person whom the text may or may not have identified. */
export function findPronouns(foldedText: string): Span[] {
  return findSpans(foldedText, PRONOUN);
}

export function findProfessionals(foldedText: string): Span[] {
  return findSpans(foldedText, PROFESSIONAL);
}

export function findResidentNames(foldedText: string): Span[] {
  return findSpans(foldedText, NAMED_RESIDENT);
}
