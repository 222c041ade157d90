import type { EntityManager } from 'typeorm';
import type { Language } from '../../common/schemas.js';
import { listTerms, type Concept } from './concept.js';
import { Glossary } from './glossary.js';
import { containsAnyPhrase, isOutOfScope } from './scope.js';
import { findCorrections } from './spelling.js';
import { listBigrams, loadStemmer, splitWords, type Stemmer } from './terms.js';
import { readVocabulary, type Vocabulary } from './vocabulary.js';

const MAX_WORD_COUNT = 150;
const WEAK_WORD_WEIGHT = 0.3;
const PHRASE_WEIGHT = 1.25;
const MIN_COGNATE_STEM_LENGTH = 4;

export interface AnalyzedQuestion {
  concepts: Concept[];
  isOutOfScope: boolean;
  /** It contains a word such as "resident" or "AHCA". */
  hasTradeWord: boolean;
  /** It asks what is allowed or required. */
  isRuleQuestion: boolean;
  /** It opens like "and for…" or contains a word like "that". */
  hasBackReference: boolean;
}

type Stemmers = Record<Language, Stemmer>;

async function loadStemmers(manager: EntityManager, words: string[]): Promise<Stemmers> {
  return { en: await loadStemmer(manager, 'en', words), es: await loadStemmer(manager, 'es', words) };
}

/** Turns a question in English or Spanish into the concepts to search for. */
export class QuestionAnalyzer {
  private readonly glossaries: Record<Language, Glossary>;
  private readonly tradeStems: Set<string>;

  private constructor(
    private readonly manager: EntityManager,
    private readonly vocabulary: Vocabulary,
    private readonly glossaryStemmers: Stemmers,
  ) {
    this.tradeStems = new Set([...vocabulary.tradeWords].map(glossaryStemmers.en));
    const { en, es } = vocabulary.glossaries;
    const englishGlossary = new Glossary(en, glossaryStemmers.en);
    const expandTranslation = (words: string[]) => {
      const match = englishGlossary.matchPrefix(words, glossaryStemmers.en);
      return match?.wordCount === words.length ? [words, ...match.expansions] : [words];
    };
    const spanishEntries = es.map((entry) => ({ ...entry, expansions: entry.expansions.flatMap(expandTranslation) }));
    this.glossaries = { en: englishGlossary, es: new Glossary(spanishEntries, glossaryStemmers.es) };
  }

  static async create(manager: EntityManager): Promise<QuestionAnalyzer> {
    const vocabulary = await readVocabulary();
    const entries = Object.values(vocabulary.glossaries).flat();
    const words = entries.flatMap(({ phrases, expansions }) => [...phrases, ...expansions].flat());
    return new QuestionAnalyzer(manager, vocabulary, await loadStemmers(manager, [...words, ...vocabulary.tradeWords]));
  }

  async analyzeQuestion(question: string): Promise<AnalyzedQuestion> {
    const typedWords = splitWords(question).slice(0, MAX_WORD_COUNT);
    const languages = this.detectLanguages(typedWords);
    const words = await this.correctSpelling(typedWords, languages);
    const { scopeRules, ruleQuestionPhrases, followUpOpeners, followUpReferences } = this.vocabulary;
    const concepts = this.buildConcepts(words, languages, await loadStemmers(this.manager, words));
    return {
      concepts,
      isOutOfScope: isOutOfScope(typedWords, scopeRules),
      hasTradeWord: concepts.flatMap(listTerms).some((term) => this.tradeStems.has(term)),
      isRuleQuestion: containsAnyPhrase(words, ruleQuestionPhrases),
      hasBackReference:
        followUpOpeners.some((opener) => opener.every((word, index) => words[index] === word)) ||
        words.some((word) => followUpReferences.has(word)),
    };
  }

  /** A Spanish question also gets English, since its trade terms often are: "¿El med tech necesita CPR?" */
  private detectLanguages(words: string[]): Language[] {
    const countKnownWords = (language: Language) =>
      words.filter((word) => this.vocabulary.stopWords[language].has(word)).length * 2 +
      words.filter((word) => this.glossaries[language].words.has(word)).length;
    return countKnownWords('es') > countKnownWords('en') ? ['es', 'en'] : ['en'];
  }

  private isStopWord(word: string, languages: Language[]): boolean {
    return languages.some((language) => this.vocabulary.stopWords[language].has(word));
  }

  private async correctSpelling(words: string[], languages: Language[]): Promise<string[]> {
    const stemmers = await loadStemmers(this.manager, words);
    const rows = await this.manager.query<{ term: string }[]>('SELECT term FROM search_terms WHERE term = ANY($1)', [
      words.map(stemmers.en),
    ]);
    const indexedStems = new Set(rows.map(({ term }) => term));
    const isInGlossary = (word: string, language: Language) =>
      this.glossaries[language].words.has(word) || this.glossaries[language].matchPrefix([word], stemmers[language]);
    const unknownWords = words.filter(
      (word) =>
        !indexedStems.has(stemmers.en(word)) &&
        !this.isStopWord(word, languages) &&
        !languages.some((language) => isInGlossary(word, language)),
    );
    const glossaryWords = languages.flatMap((language) => [...this.glossaries[language].words]);
    const corrections = await findCorrections(this.manager, unknownWords, glossaryWords);
    return words.map((word) => corrections.get(word) ?? word);
  }

  /** Returns the stem of a single content word, or the bigrams of several. */
  private listPhraseTerms(words: string[], stemWord: Stemmer): string[] {
    const stems = words.filter((word) => !this.isStopWord(word, ['en'])).map(stemWord);
    return stems.length > 1 ? listBigrams(stems) : stems;
  }

  private buildConcepts(words: string[], languages: Language[], stemmers: Stemmers): Concept[] {
    const concepts: Concept[] = [];
    for (let index = 0; index < words.length;) {
      const remainingWords = words.slice(index);
      const match = languages
        .map((language) => this.glossaries[language].matchPrefix(remainingWords, stemmers[language]))
        .find((candidate) => candidate !== null);
      const phrase = remainingWords.slice(0, match?.wordCount ?? 1);
      index += phrase.length;
      const hasOnlyStopWords = phrase.every((word) => this.isStopWord(word, languages));
      if (hasOnlyStopWords && phrase.length === 1) continue;
      const isWeak = hasOnlyStopWords || this.vocabulary.weakWords.has(phrase.join(' '));
      // A Spanish stem is often the English one too: "opero" and "operate" share "oper".
      const cognateStems = languages.includes('es') ? phrase.map(stemmers.es) : [];
      concepts.push({
        typedTerms: this.listPhraseTerms(phrase, stemmers.en),
        expandedTerms:
          match?.expansions.flatMap((expansion) => this.listPhraseTerms(expansion, this.glossaryStemmers.en)) ??
          cognateStems.filter((stem) => stem.length >= MIN_COGNATE_STEM_LENGTH),
        weight: isWeak ? WEAK_WORD_WEIGHT : phrase.length > 1 ? PHRASE_WEIGHT : 1,
        isWeak,
      });
    }
    return concepts;
  }
}
