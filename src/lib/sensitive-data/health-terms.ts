import { compileWords, joinTerms } from './spans';

// English and Spanish, folded. A stem often covers both languages and common misspellings.
const CONDITIONS = `
  demen[tcs]~, al[zs]h?[aei][aei]?[mn][aei]~, lewy, sundown~, memory (?:loss|problems|issues), cognitive (?:decline|impairment),
  deterioro cognitivo, (?:perdida|problemas) de (?:la )?memoria, senil~, delirium, delirio~, delusion~, h?all?ucina~, parkins~,
  huntington~, epilep~, seiz(?:ures?|es|ing), convulsi~, strokes?, derrame, ictus, infarto~, embol~, aneur[iy]sm~,
  a(?:ph|f)asi~, d[iy]s(?:ph|f)agia, paral[iy]~, palsy, brain (?:injury|bleed), concussion, tremors?, temblores,
  vertigo, migra(?:ine|na)s?, neuralgia, down syndrome, sindrome, syndrome, autis~, intellectual disability,
  diabet~, blood sugars?, sugars? (?:was|is|runs?), azucar, glucos[ae], a1c, h[iy]p(?:er|o)(?:tens|th?[iy]roid|gl)~,
  th?[iy]roid~, (?:high|low) blood pressure, (?:blood pressure|bp) (?:was|is|of), presion (?:alta|baja|arterial),
  ch?olesterol, (?:heart|kidney|liver|renal|lung|respiratory) (?:failure|disease|attack|condition|problems?|trouble|issues|stones?),
  (?:bad|weak|for (?:his|her)) (?:heart|lungs|kidneys|liver|nerves|pain), de los (?:nervios|pulmones), inr, weighs \\d\\d\\d?,
  pink ?eye, strep, shortness of breath, swelling, dizz~, mareos?, desmay~, fainted, choked, aspirat~, hard of hearing,
  insuficiencia, cardiac[oa]?, cardiopat~, del corazon, de los rinones, arr(?:hy|i)th?mia~, a-?fib, fibrill?a[tc]ion,
  angina, pacemaker, marcapasos?, stents?, bypass, blood clots?, coagulos?, edema, asth?ma~, emphysema, enfisema,
  p?neumon~, pulmonia, apnea, cancer~, tumor~, metasta~, (?:lymph|linf|melan|carcin|sarc|myel|miel|glauc|hemat)oma,
  cataract~, cataratas?, macular, blind, cieg[oa], deaf, sord[oa], gout, gota, lupus, fibrom[iy]algia, hernia,
  crohn~, celiac~, reflux, reflujo, obes~, malnutri~, desnutri~, dehydrat~, deshidrat~, constipat~, estrenimiento,
  diarrh?ea, incontinen~, prostat~, infecc?t?ion~, infected, sep(?:sis|tic), covid, flu, influenza, gripe, shingles,
  culebrilla, herpes, s[iy](?:ph|f)ilis, scabies, sarna, c[. -]?diff?~, hep [abc], norovirus, gangren~, ulcer~,
  (?:pressure|bed) ?(?:sores?|injury), escaras?, llagas?, wounds?, heridas?, skin tear, fractur~,
  broken? (?:her |his |a )?(?:hip|arm|leg|wrist|femur|pelvis|ribs?|ankle), (?:rompio|partio) (?:la|el) (?:cadera|brazo|pierna|femur),
  amput~, bed[ -]?(?:bound|ridden), encamad[oa], postrad[oa], terminal~, depress?(?:ion|ed|ive|iv[oa]), deprimid[oa],
  anxiety, ansiedad, panic attacks?, bi-?polar~, s[ck]h?izo~, esquizo~, p?s[iy]ch?otic[oa]?, paranoi~, suicid~,
  mental(?:ly)? ill~, disorder, trastorno, disease, enfermedad, alcoholi~, addict~, adict[oa], overdos~, sobredosis,
  anorexi~, insomni[ao], baker act~, allerg~, alergi~, diagnos~, tested positive, (?:dio|salio) positiv[oa],
  fell(?= (?:last|again|twice|this|yesterday|today|and|out of|in the (?:bath|shower))), had a fall, se cayo, bruis~, moreton~, fever, fiebre, vomit~, bleeding, sangrado, rash, chest pain, shunt,
  wander(?:s|ing), exit[ -]seeking, combative, agitat~, nonverbal, hearing loss, hemorr~, lesion~, polio,
  (?:liver|kidney|lung|heart) (?:is|are) failing, neurolog~, oncolog~, p?s[iy](?:ch|qu)iatr~, chronic pain, dolor cronico, eczema, psoriasis, [a-z][a-z][a-z]~(?:itis|osis|emia|pathy|plegi[ac]|plejia|penia),
  (?:neuro|retino|nefro)patia`;

const ABBREVIATIONS = `
  copd, epoc, chf, icc, ckd, esrd, htn, hta, dm2?, t2dm?, i?ddm, cva, acv, tia(?= last| in), tbi, utis?, mrsa, vre, hiv, vih, aids, sida,
  tb, ptsd, tept, ocd, mdd, mci, als, cad, pvd, dvt, gerd, bph, ibs, dnro?, ms(?![.]), dx, hx, s/p`;

const TREATMENTS = `
  dial[iy]sis, h?emodial~, chemo~, quimio~, radiation, radioterapia, hospic(?:e|io), pall?iativ~, ox[iy]geno?, o2,
  [cb]i?pap, nebuli~, inhal(?:er|ador)~, cath?eter~, foley, sonda, (?:feeding|peg|g)[ -]tube, (?:col|ile|ur|gastr)?ostom~,
  trach~, traqueo~, surgery, cirugia, opera(?:ron|d[oa]), (?:hip|knee) replacement, [a-z]~ectom(?:y|ia), biops~,
  transplant~, trasplante, transfusion~, hospitali[sz]~, psych (?:ward|unit|hold|meds), prescribed, recet(?:aron|o|ad[oa]),
  pureed diet, physical therapy, rehab, comfort care, injections?, inyecta, inyeccion~, sliding scale, patch(?:es)?, parches?,
  (?:takes|taking|toma|tomando) [a-z][a-z][a-z][a-z][a-z]~ (?:every|daily|twice|once|at bedtime|cada|diari[oa]|todas),
  thickened liquids, \\d\\d?\\d?\\d? ?(?:mg|mcg)(?!/l)`;

const MEDICATIONS = `
  insulin~, lantus, humalog, novolog, levemir, basaglar, tresiba, ozempic, trulicity, jardiance, januvia, farxiga,
  metformin~, gli(?:pizid|mepirid|benclamid)~, glyburide, warfarin~, coumadin, eliquis, xarelto, plavix, pradaxa,
  clopidogrel, heparin~, lovenox, blood thinners?, anticoagul~, lasix, furosemid~, digoxin~, entresto, nitroglycerin,
  amiodaron~, diltiazem, norvasc, lipitor, crestor, flomax, tamsulosin~, synthroid, levot~xin~, prednison~, albuterol,
  salbutamol, spiriva, symbicort, advair, aricept, donepe[zc]il~, namenda, memantin~, exelon, rivastigmin~,
  galantamin~, sinemet, (?:carbi|levo)dopa, seroquel, risperd~, risperidon~, haldol, haloperidol, zyprexa, abilify,
  rexulti, invega, clozaril, lithium, litio, depakote, valpro~, keppra, levetiracetam, dilantin, lamictal, lamotrigin~,
  (?:ph|f)en[iy]toin~, tegretol, zoloft, sertralin~, lexapro, prozac, paxil, celexa, cymbalta, wellbutrin, bupropion,
  effexor, venlafaxin~, remeron, tra[zs][oa]don~, buspiron~, ativan, xanax, klonopin, valium, ambien, zolpidem,
  restoril, mor(?:ph|f)in~, roxanol, fentan[iy]l~, oxycontin, percocet, norco, vicodin, dilaudid, meth?adon~, suboxone,
  tramadol, gabapentin~, neurontin, lyrica, pregabalin~, baclofen~, cipro, bactrim, keflex, macrobid, augmentin,
  antibiotic~, antip?s[iy]ch?otic~, antidepres~, sedat?ives?, sedantes?, met~trexat~, all?opurinol, fosamax, paxlovid,
  [a-z][a-z]~(?:[aeiou]pril|sartan|[oai]lol|statin|azepam|azolam|oxetin|apin|epin|pra[zs]ol|opram|icill?in|m[iy]cin|oxacin|dipin|codon|xaban|ia[zc]id|gliptin|lacton|tript[iy]lin)[eao]?`;

const SERVICE_NOUN =
  joinTerms(`care, unit, wing, program~, training, trainer, course, class~, certifi~, experience, education,
  specialist, educator, (?:is |are )?(?:welcome|accepted|ok), bienvenid~, statement, support, association, awareness, friendly, center, clinic, company, agency, provider, services?, nurses?,
  suppl~, vendor, polic(?:y|ies), rules?, control, management, checks?, license, residents, patients, clients,
  storage, logs?, signs?, neighborhood, community, floor, beds?, rooms?, hookups?, fees?, rates?, forms?, shots?, vaccin~, walk, talk, update, test(?:ing)?`);

export const HEALTH_TERM = compileWords(...[CONDITIONS, ABBREVIATIONS, TREATMENTS, MEDICATIONS].map(joinTerms));

/** Matches the text after a health term when the two name a service, as in "dementia care". */
export const SERVICE_SUFFIX = new RegExp(`^(?:'?s)?(?:/aids)?[ -]${SERVICE_NOUN}\\b`);
