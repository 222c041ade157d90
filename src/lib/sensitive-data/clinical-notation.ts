import { joinTerms } from './spans';

export const ABBREVIATIONS = `
  copd, epoc, chf, icc, ckd, esrd, htn, hta, dm2?, t2dm?, i?ddm, cva, acv, tia(?= last| in), tbi, utis?, mrsa, vre,
  hiv, vih, aids, sida, tb, ptsd, tept, ocd, mdd, mci, als, cad, pvd, dvt, gerd, bph, ibs, dnro?, ms(?![.]), dx, hx,
  s/p, tia(?= (?:on|yesterday|this)\\b), rsv, uri, pna, esbl, cre, hcv, hbv, hpv, std, aki, dka, osa, pad(?= and),
  n?stemi, cabg, chb, svt, nph, ftd, lbd, ckd[1-5], t1dm?, niddm, hld, hfref, oa, ra(?= and| flare), ibd, sbo, adhd,
  gad, etoh, ams, sob, n/v, fx, sz, abx, c/o, r/o, h/o, d/t, npo, icu, uci, orif, tkr, thr, [ab]ka(?= amput), gi,
  ivu, itu, iam, erc, a&ox?[1-4]`;

const VITAL_SIGN = joinTerms(`
  sugars?, bs, bg, bgl, fsbs, cbg, accu-?che[c]?k, glucose, glucosa, glucemia, azucar, pulse, pulso, heart rate, hr,
  sats?, spo2, o2, satur[a-z]~, temp, temperatur[ae], presion, bp`);
/** Vital signs, laboratory results and doses. */
export const MEASUREMENTS = `
  (?:b/?p|blood pressure|pressure|presion|tension|ta|pa)\\b[^\\d\\n]{0,20}\\d{2,3} ?(?:/|over|sobre|con) ?\\d{2,3},
  (?:1\\d|2[0-4]|[89])\\d/(?:[4-9]|1[0-3])\\d(?!/),
  ${VITAL_SIGN}\\b(?: [a-z]{1,10}){0,3}[ :=]{1,2}\\d{2,3}(?![\\d/:-]| ?(?:am|pm|lbs?|min|hours|days)),
  (?:his|her|'s) (?:blood )?(?:sugars?|pressure|bp|pulse|heart rate|vitals|sats?|temp|levels|counts?|weight),
  (?:blood pressure|bp) (?:was|is|of|dropped|spiked|keeps), la presion, (?:hb)?a1c, inr, psa, tsh, e?gfr, bnp, wbc,
  hgb, cd4, mmse, moca, bims, hemoglobin~, creatinin~, potassium, potasio, sodium (?:is|was|level), platelets?,
  plaquetas, triglic~, triglyc~, troponin~, bilirr?ubin~, white (?:cell )?count, viral load, carga viral,
  weighs \\d{2,3}, pesa \\d{2,3}, \\d{1,4} ?(?:mg|mcg|meq|ml|iu|mill?igram[oa]?s)(?!/l),
  \\d{1,3} (?:units|unidades)(?= (?:of|de|at|before|daily|antes)\\b),
  \\d ?(?:l|lpm|liters|litros)(?= (?:nc|o2|of|de|via)\\b), [bqt]id(?= (?:x|for|with)\\b), prn(?= for), qhs,
  q\\d{1,2}h`;
