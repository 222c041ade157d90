import { joinTerms } from './spans';

// English and Spanish, folded. A stem often covers both languages.
export const CONDITIONS = `
  demen[tcs]~, al[zs]h?[aei][aei]?[mn][aei]~, lewy, sundown~, memory (?:loss|problems|issues),
  cognitive (?:decline|impairment), deterioro cognitivo, (?:perdida|problemas) de (?:la )?memoria, senil~, delirium,
  delirio~, delusion~, h?all?ucina~, parkins~, huntington~, epilep~, seiz(?:ures?|es|ing), convulsi~, derrame, ictus,
  infarto~, embol~, aneur[iy]sm~, a(?:ph|f)asi~, d[iy]s(?:ph|f)agia, paral[iy]~, palsy, brain (?:injury|bleed),
  concussion, tremors?, temblores, vertigo, migra(?:ine|na)s?, neuralgia, down syndrome, sindrome, syndrome, autis~,
  intellectual disability, diabet~, blood sugars?, azucar, glucos[ae], h[iy]p(?:er|o)(?:tens|th?[iy]roid|gl)~,
  th?[iy]roid~, (?:high|low) blood pressure, presion (?:alta|baja|arterial), ch?olesterol, pink ?eye, strep,
  shortness of breath, swelling, dizz~, mareos?, desmay~, fainted, choked, aspirat~, hard of hearing, insuficiencia,
  cardiac[oa]?, cardiopat~, arr(?:hy|i)th?mia~, a-?fib, fibrill?a[tc]ion, angina, pacemaker, marcapasos?, stents?,
  bypass, blood clots?, coagulos?, edema, asth?ma~, emphysema, enfisema, p?neumon~, pulmonia, apnea, cancer~, tumor~,
  metasta~, cataract~, cataratas?, macular, blind, cieg[oa], deaf, sord[oa], gout, gota, lupus, fibrom[iy]algia,
  hernia, crohn~, celiac~, reflux, reflujo, obes~, malnutri~, desnutri~, dehydrat~, deshidrat~, constipat~,
  estrenimiento, diarrh?ea, incontinen~, prostat~, infecc?t?ion~, infected, sep(?:sis|tic), covid, flu, influenza,
  gripe, shingles, culebrilla, herpes, s[iy](?:ph|f)ilis, scabies, sarna, hep [abc], norovirus, gangren~, ulcer~,
  (?:pressure|bed) ?(?:sores?|injury), escaras?, llagas?, wounds?, heridas?, skin tear, fractur~, amput~,
  bed[ -]?(?:bound|ridden), encamad[oa], postrad[oa], terminal~, depress?(?:ion|ed|ive|iv[oa]), deprimid[oa],
  anxiety, ansiedad, panic attacks?, bi-?polar~, s[ck]h?izo~, esquizo~, p?s[iy]ch?otic[oa]?, paranoi~, suicid~,
  mental(?:ly)? ill~, disorder, trastorno, disease, enfermedad, alcoholi~, addict~, adict[oa], overdos~, sobredosis,
  anorexi~, insomni[ao], baker act~, allerg~, alergi~, diagnos~, had a fall, se cayo, bruis~, moreton~, fever,
  fiebre, vomit~, bleeding, sangrado, rash, chest pain, shunt, wander(?:s|ing), exit[ -]seeking, combative, agitat~,
  nonverbal, hearing loss, hemorr~, lesion~, polio, neurolog~, oncolog~, p?s[iy](?:ch|qu)iatr~, chronic pain,
  dolor cronico, eczema, psoriasis, strokes?(?! of), c[.]? ?-?diff?~, e[.]? ?coli, staph~, estafiloco~, candida,
  thrush, fung(?:us|al), hongos?, lice, piojos, ringworm, impetigo, abscess~, absceso~, cysts?, quistes?, polyps?,
  polipos?, nodules?, nodulos?, lumps?, malign~, maligno, remission, remision, leuk~, leucemi~, hodgkin~,
  an(?:a)?emic[oa]?, anemia, sickle cell, hemo(?:ph|f)ili~, jaundice~, ictericia, ascit[ei]s,
  gall ?(?:stones?|bladder), calculos (?:renales|en), piedras? en, obstruc(?:tion|cion), blockage, impact(?:ion|ed),
  prolaps~, fistula~, hemorroid~, varic(?:es|ose), sciatica, ciatica, (?:herniated|slipped) dis[ck], arthrit~,
  artrit~, r(?:h)?eumat~, contractur~, dislocat~, sprain~, esguince~, lacerat~, blisters?(?! pack), ampollas?,
  burns? (?:on|to), quemaduras?, hives, ronchas, sarpullido, erupcion, decubit~, sores? on, open area,
  skin breakdown, murmur, soplo, palpita~, tachy~, taqui(?:c|pn)~, brad[iy]card~, syncop~, sincope, isch?emi~,
  isquemi~, infarct~, clots?, tromb~, thromb~, bleeds?, sangra~, lyme, measles, sarampion, chicken ?pox, varicela,
  dengue, coronavirus, virus, catarro, stomach bug, tubercul~, gonorr~, ch?lam[iy]dia, hepatic[oa]?, renal(?:es)?,
  pulmonar~, coronar~, vascular, congestive, cerebral, frontotemporal, korsakoff~, wernicke~, gehrig~, tourette~,
  asperger~, meniere~, raynaud~, sjogren~, hashimoto~, guillain~, m[iy]asth?enia, d[iy]stro(?:ph|f)~, atro(?:ph|f)i~,
  atrophy, atax~, amnesi~, narcolep~, coma, comatose, h[iy]dro(?:ceph|cef)~, hemipar~,
  (?:para|quadri|cuadri|tetra|hemi)ple~, spina bifida, manic, mania(?:c[oa])?, bulimi~, catatoni~, (?:ph|f)obi[ac]s?,
  hears? voices, hearing voices, (?:oye|escucha) voces, self[ -]harm~, (?:kill|hurt) (?:him|her)self,
  quitarse la vida, matarse, (?:nervous|mental) breakdown, ataques? de [a-z]~, crisis (?:de|nerviosa),
  mental (?:health (?:issues|problems|history|crisis)|retardation), retraso mental, discapaci~,
  developmental~ (?:delay|disab)~, cognitive~, cognitiv[oa], substance (?:ab)?use, (?:drinking|drug) problem,
  relaps~, recaida, withdrawal, abstinencia, detox~, adiccion~, drogadict~, pregnan~, embaraz~, miscarr~,
  abort(?:o|ion), menopaus~, postpartum, ulcera~, tiroid~, bocio, goiter, prediabet~, autoimmune, autoinmune,
  immunocomp~, inmunodepr~, seropositiv~, anaphyla~, anafila~, intoleran~, poisoning, intoxica~,
  retention(?= and| of urine), retencion de, overweight, underweight, sobrepeso, failure to thrive, end[ -]stage,
  (?:stage|etapa|estadio|grado) (?:[1-4]|iv|iii?|two|three|four), dying(?! to| for), agonizando, desahuciad[oa],
  (?:weeks|months) to live, ceguera, sordera, blindness, deafness, tinnitus, retina~`;

export const SYMPTOMS = `
  pain(?! in the (?:neck|butt|ass)| to\\b)(?:ful|s)?, dolor(?! de cabeza), dolores (?:de|en|fuertes), duelen?,
  (?:head|stomach|back|tooth|ear) ?aches?, nause~, cough~, tos, tosiendo, flemas?, phlegm, wheez~,
  congest(?:ed|ionad[oa]), short of breath, (?:trouble|difficulty|problems?) (?:breath|swallow|walk|urinat)ing,
  (?:can'?t|cannot|couldn'?t) (?:breathe|swallow|walk|urinate|pee|bear weight), falta de aire, falta el aire,
  ahog(?:o|a|ando|os), atragant~, chok(?:es|ing),
  (?:no puede|dificultad para|le cuesta) (?:respirar|tragar|caminar|orinar),
  (?:ya )?no (?:camina|traga|orina|reconoce), swollen, hincha~, inflama~, inflamm?ed, numbness, weakness, debilidad,
  letharg~, letarg~, unresponsive, unconscious, inconsciente, passed out, collapsed, slurr~, confusion,
  (?:very|more|increasingly|pleasantly) confused, disorient~, desorient~, forgetful~, olvidadiz[oa], agitad[oa],
  agresiv[oa], aggressi~, deambula, febrile, febril, chills, escalofrios, thr(?:ew|owing) up, loose stools?, bloody,
  blood in, sangre, estrenid[oa], maread[oa], itch(?:y|ing), picazon, pus, spasms?, espasmos?,
  (?:lost|losing|dropped|gained) (?:weight|\\d{1,2} ?(?:lbs?|pounds)), weight loss,
  (?:bajo|perdio|bajando|perdiendo) (?:de )?(?:peso|\\d{1,2} libras), (?:stopped|not|isn'?t|won'?t) eat(?:ing)?,
  (?:dejo de|no quiere) comer,
  fell(?! (?:to|by|through|behind|short|apart|asleep|for|after|under|into|over the|in (?:love|the storm))\\b),
  (?:had|took) (?:a|another|two) (?:bad )?falls?, fall risk, found on (?:the )?floor,
  (?:tuvo|sufrio) (?:una|otra) caida, injur(?:y|ies|ed), stitches, sutur~, wheelchair[ -]bound, non-?ambulatory,
  non-verbal, test(?:ed|s|ing)? (?:positive|negative|pos|neg), tested(?= ?[+]),
  (?:back|is|was) positive(?! about| that), positive for, (?:dio|salio|resulto|es) positiv[oa],
  positiv[oa] (?:a|al|para), (?:got|been|very|really) (?:sick|ill)(?! of| and tired),
  (?:esta|muy|sigue|puso) (?:enferm[oa]|grave|malit[oa]), illness~, (?:mind|memory) is going,
  (?:perdiendo|perdio) la (?:memoria|vista|mente), drinks heavily, heavy drinker, the shakes, wets the bed,
  (?:wears|in) (?:diapers|depends|briefs), usa (?:panales|culeros), se orina, bad sugar, (?:of the|has) sugar`;

const MEDICAL_SUFFIX = joinTerms(`
  itis, osis, iasis, emi(?:a|c[oa]?), pathy, patias?, plegi[ac], plejia, penia, algia, uria, megal(?:y|ia), plasia,
  pnea, rrhea, rrhage, rragia, paresi[as], [kc]inesia, ectom(?:y|ia), otom(?:y|ia), oscop(?:y|ia), plast(?:y|ia),
  centesis`);
/** Words that their suffix marks as medical. */
export const MEDICAL_WORD_SHAPES = `
  (?!sympathy|academia|pandemia|epidemia|bohemia|nostalgia|centuria|injuria)[a-z]{3,16}${MEDICAL_SUFFIX},
  (?!diploma|oklahoma|automa)[a-z]{3,12}(?:[cnlt]|ph|f|gi|br)omas?`;

const BODY_PART = joinTerms(`
  heart, lungs?, kidneys?, liver, bladder, bowels?, colon, stomach, pancreas, brain, spine, spinal, hips?, knees?,
  femur, pelvis, ribs?, wrist, ankle, shoulder, arm, legs?, foot, feet, toes?, heels?, sacrum, coccyx, tailbone,
  skin, throat, breast, eyes?, vision, hearing, memory(?! care), nerves, circulation, urine, stool, blood,
  respiratory, urinary, breathing`);
const SPANISH_BODY_PART = joinTerms(`
  corazon, pulmon(?:es)?, rinon(?:es)?, higado, vejiga, intestinos?, colon, estomago, vesicula, pancreas, cerebro,
  columna, cadera, rodillas?, femur, pelvis, costillas?, muneca, tobillo, hombro, brazo, piernas?, talon, garganta,
  seno, nervios, circulacion, orina`);

/** A body part in wording that implies a complaint. */
export const BODY_PART_COMPLAINTS = `
  ${BODY_PART} (?:failure|attacks?|condition|problems?|trouble|issues|stones?|damage|function|valve|mass|arrest|distress|transplant),
  ${BODY_PART} (?:is|are|was|were) (?:failing|shutting|bad|worse|going|broken|weak|getting),
  (?:bad|weak|enlarged|fatty|broken?|fluid (?:in|on)|mass (?:in|on)) (?:(?:her|his|a|the) )?(?:left |right )?${BODY_PART},
  (?:for|in|on|of|to|hit|hurt|cut|lost|losing) (?:his|her) (?:left |right )?(?:${BODY_PART}|head)(?! of),
  (?:el|la|los|las|del|al|un|una|su|sus) ${SPANISH_BODY_PART}(?! de (?:la ciudad|miami|hialeah))`;
