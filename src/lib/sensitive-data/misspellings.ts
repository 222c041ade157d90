import { findSpans, type Span } from './spans';

/** Long terms that are often mistyped and that no everyday word resembles. */
const TERMS = `
  dementia, demencia, alzheimer, alzheimers, parkinson, parkinsons, diabetes, diabetic, diabetico, diabetica,
  pneumonia, neumonia, pulmonia, seizure, seizures, epilepsy, epilepsia, convulsiones, schizophrenia, schizophrenic,
  esquizofrenia, bipolar, depression, depresion, anxiety, ansiedad, hypertension, hipertension, arthritis, artritis,
  cirrhosis, cirrosis, hepatitis, leukemia, leucemia, lymphoma, emphysema, enfisema, dialysis, dialisis, catheter,
  colostomy, incontinent, incontinence, incontinencia, diarrhea, diarrea, infeccion, fracture, fractured, fractura,
  aneurysm, glaucoma, cataracts, cholesterol, colesterol, thyroid, tiroides, prostate, prostata, neuropathy,
  osteoporosis, tuberculosis, cellulitis, dehydrated, hallucinations, alucinaciones, psychosis, psychotic, diagnosed,
  diagnosticaron, allergic, alergica, alergico, hospice, hospicio, chemotherapy, quimioterapia, pacemaker, marcapasos,
  insulin, insulina, metformin, metformina, warfarin, coumadin, eliquis, xarelto, seroquel, aricept, donepezil,
  memantine, lisinopril, gabapentin, morphine, morfina, fentanyl, oxycodone, lorazepam, antibiotic, antibiotics,
  antibiotico, prednisone, furosemide, trazodone, sertraline`
  .trim()
  .split(/,\s+/);

const LONG_WORD = /\b[a-z]{6,16}\b/g;

/** Returns `word` and each variant of it without one letter, keeping the first letter. */
function listVariants(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(0, index + 1) + word.slice(index + 2));
}

const TERM_VARIANTS = new Set(TERMS.flatMap(listVariants));

/** Finds words that differ from a term by one added, missing, wrong or moved letter: such words share a variant. */
export function findMisspelledTerms(foldedText: string): Span[] {
  return findSpans(foldedText, LONG_WORD).filter(({ start, end }) =>
    listVariants(foldedText.slice(start, end)).some((variant) => TERM_VARIANTS.has(variant)),
  );
}
