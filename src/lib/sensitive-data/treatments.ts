import { joinTerms } from './spans';

export const TREATMENTS = `
  dial[iy]sis, h?emodial~, chemo~, quimio~, radiation, radioterapia, hospic(?:e|io), pall?iativ~, ox[iy]geno?, o2,
  [cb]i?pap, nebuli~, inhal(?:er|ador)~, cath?eter~, foley, sonda, (?:feeding|peg|g)[ -]tube,
  (?:col|ile|ur|gastr)?ostom~, trach~, traqueo~, surgery, cirugia, opera(?:ron|d[oa]), (?:hip|knee) replacement,
  [a-z]~ectom(?:y|ia), biops~, transplant~, trasplante, transfusion~, hospitali[sz]~, psych (?:ward|unit|hold|meds),
  prescribed, recet(?:aron|o|ad[oa]), pureed diet, physical therapy, comfort (?:care|measures), injections?, inyecta,
  inyeccion~, sliding scale, patch(?:es)?, parches?, thickened liquids, rehab~,
  (?:speech|occupational|respiratory|infusion) therapy, fisioterapia, terapia~, psicolog~, psycholog~, cardiolog~,
  nephrolog~, nefrolog~, urolog~, (?:en|a) cuidados intensivos, intensive care, intubat~, entubad[oa], intubad[oa],
  ventilator, respirador, transfus~, infusion~, suero, picc, iv (?:fluids|line|drip), wound vac, defibrillator,
  desfibrilador, cath(?:ed)?, cateterismo, suprapubic, prosthe~, protesis, hearing aids?, yeso, splint,
  in a (?:cast|sling), surger~, surgical, post[ -]?op, operated on, (?:an|the|his|her) operation,
  operar(?:l[oae]|se), l[oa] (?:operan|van a operar), (?:una|su) operacion, open[ -]heart, inject~, inyect~,
  (?:in|at|to|from|out of) (?:the )?(?:hospital|er|e[.]r|emergency room|urgent care)(?! bed| discharge planner),
  (?:en el|al|del) hospital, (?:a|en|de) (?:emergencias?|urgencias), ingres(?:ad[oa]|aron), internad[oa], internaron,
  x-?rays?, radiografia~, mri, (?:ct|cat|pet) scan, ultrasound, ultrasonido, resonancia, tomografia, mamm?ogra~, ekg,
  ecg, eeg, electrocardio~, echocardio~, lab (?:results?|work), labs, blood ?(?:work|tests?|cultures?), urinalysis,
  (?:urine|wound|stool) (?:culture|sample|test), analisis de, cultivo, prognosis, pronostico, pills?, pastillas?,
  pildoras?, eye drops, gotas, suppositor~, supositorio~, enemas?, laxat~, laxante~,
  (?:his|her) (?:[a-z]~ )?(?:meds|medications?|medicines?|prescriptions?|dose|dosage),
  (?:refus|miss|skipp)(?:ed|es|ing) (?:[a-z]~ )?(?:meds|medications?|doses?), (?:la|su) dosis, mechanical soft,
  (?:nectar|honey)[ -]thick, puree diet, dieta (?:blanda|renal|de pure), espesante, tube[ -]fe~, full code,
  do not resuscitate, no resucitar,
  (?:takes|taking|toma|tomando) [a-z]{5,16} (?:every|daily|twice|once|nightly|at bedtime|at night|cada|diari[oa]|todas|dos veces|por la)`;

export const MEDICATIONS = `
  insulin~, lantus, humalog, novolog, levemir, basaglar, tresiba, ozempic, trulicity, jardiance, januvia, farxiga,
  metformin~, gli(?:pizid|mepirid|benclamid)~, glyburide, warfarin~, coumadin, eliquis, xarelto, plavix, pradaxa,
  clopidogrel, heparin~, lovenox, blood thinners?, anticoagul~, lasix, furosemid~, digoxin~, entresto, nitroglycerin,
  amiodaron~, diltiazem, norvasc, lipitor, crestor, flomax, tamsulosin~, synthroid, levot~xin~, prednison~,
  albuterol, salbutamol, spiriva, symbicort, advair, aricept, namenda, memantin~, exelon, rivastigmin~, galantamin~,
  sinemet, (?:carbi|levo)dopa, seroquel, risperd~, risperidon~, haldol, haloperidol, zyprexa, abilify, rexulti,
  invega, clozaril, lithium, litio, depakote, valpro~, keppra, levetiracetam, dilantin, lamictal, lamotrigin~,
  (?:ph|f)en[iy]toin~, tegretol, zoloft, sertralin~, lexapro, prozac, paxil, celexa, cymbalta, wellbutrin, bupropion,
  effexor, venlafaxin~, remeron, tra[zs][oa]don~, buspiron~, ativan, xanax, klonopin, valium, ambien, zolpidem,
  restoril, mor(?:ph|f)in~, roxanol, fentan[iy]l~, oxycontin, percocet, norco, vicodin, dilaudid, meth?adon~,
  suboxone, tramadol, gabapentin~, neurontin, lyrica, pregabalin~, baclofen~, cipro, bactrim, keflex, macrobid,
  augmentin, antibiotic~, antip?s[iy]ch?otic~, antidepres~, sedat?ives?, sedantes?, met~trexat~, all?opurinol,
  fosamax, paxlovid, donepe[zcs]il~, aspirin~, tylenol, acetamino~, paracetamol, advil, motrin, aleve, naprox~,
  meloxicam, celebrex, codein~, hydromorph~, opioid~, narcotics?, pain ?killers?, calmantes?, st?eroid(?:e?s)?,
  esteroides?, diureti~, statins?, beta blockers?, benzos?, psychotropic~, ansiolitic~, humira, enbrel, remicade,
  keytruda, tamoxifen~, anastrozol~, letrozol~, lupron, prolia, tamiflu, flagyl, levaquin, rocephin, z-?pa[c]?k,
  nitrofurantoin~, diflucan, nystatin, valtrex, biktarvy, truvada, genvoya, antiretrovir~, ivermectin~, permethrin,
  humulin, novolin, glargin~, lispro, toujeo, mounjaro, wegovy, victoza, glucophage, glucagon, actos, brilinta,
  coreg, toprol, lopressor, cozaar, diovan, bumex, hctz, hydralazin~, clonidin~, isosorbid~, midodrin~, verapamil~,
  nitro, zocor, zetia, protonix, nexium, prilosec, pepcid, zofran, reglan, miralax, colace, senna, lactulos~,
  imodium, linzess, oxybut~, myrbetriq, finasterid~, proscar, viagra, cialis, trelegy, breo, duoneb, singulair,
  benadryl, mucinex, meclizin~, hydroxyzin~, melatonin~, lunesta, geodon, latuda, vraylar, thorazine, cogentin,
  benztropin~, nuplazid, nuedexta, leqembi, namzaric, razadyne, requip, ropinirol~, pramipexol~, amantadin~, rytary,
  topamax, topiramat~, trileptal, vimpat, divalpro~, primidon~, adderall, ritalin, buspar, elavil, naltrexon~,
  buprenor~, antabuse, flexeril, cyclobenzaprin~, tizanidin~, colchicin~, plaquenil, epipen, epogen, procrit, megace,
  (?:medical )?mari[jhg]uana`;

const DRUG_SUFFIX = joinTerms(`
  [aeiou]pril, sartan, [oai]lol, statin, azepam, azolam, oxetin, apin, epin, a[zs]ol, opram, icill?in, m[iy]cin,
  oxacin, dipin, codon, xaban, gatran, ia[zc]id, gliptin, gliflozin, glutid, glitazon, lacton, tript[iy]lin, semid,
  metanid, c[iy]clin, dronat, setron, tidin, zosin, racetam, peridon, idon, azin, triptan, parin, barbital, oprost,
  terol, tropium, lukast, fenac, profen, coxib, [uiz]mab, tinib, (?:clo|mi|na|gra)vir,
  (?:meth?as|cortis|ticas|nisol)on, ocain, afil`);
/** The stems of generic drug names. */
export const DRUG_NAME_SHAPES = `
  [a-z]{2,14}${DRUG_SUFFIX}[eao]?, ce(?:f|ph)(?:al|tr|ur|az|di|ep|po|ad)[a-z]~`;
