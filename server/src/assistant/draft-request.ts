import { splitSearchWords } from '../directory/search-text.js';
import type { DraftTemplate } from './draft-template.entity.js';

// The patterns match one clause, as lowercase words without accents.
const OPENING =
  '^(?:(?:please|ok|now|also|and|then|(?:can|could|would|will) you|(?:i|we) (?:need|want|would like) (?:you )?to|' +
  'id like (?:you )?to|(?:i need )?help(?: me)?(?: to)?|por favor|ahora|y|me|puedes?|podrias?|(?:puedes? )?ayud\\w+ a|' +
  '(?:necesito|quiero)(?: que)?) )*';
const WRITING_VERB =
  '(?:draft(?:ing)?|writ(?:e|ing)|compose|prepare(?! (?:for|me for|us for)\\b)|(?:redact|escrib|elabor)\\w+|prepar(?:a|ar|ame|eme|arme)(?! para\\b))';
const DOCUMENT =
  '(?:a|an|un|una) (?:(?!(?:about|on|of|for|sobre|de|del)\\b)\\w+ ){0,4}' +
  '(?:notice|letter|plan|form|record|log|addendum|statement|listing|flyer|ad|advertisement|receipt|consent|draft|' +
  'aviso|carta|formulario|registro|anexo|constancia|anuncio|recibo|consentimiento|borrador)\\b';
const MAKING_VERB = '(?:make(?: me)?|create|generate|give me|ha(?:z|ga|gas|cer)(?:me)?|cre(?:a|e|ar)|genera|d[ae]me)';

const COMMAND_PATTERN = new RegExp(`${OPENING}(?:${WRITING_VERB}\\b|${MAKING_VERB} ${DOCUMENT})`);
const NEED_PATTERN = new RegExp(`${OPENING}(?:(?:i|we) )?(?:need|want|would like|necesito|quiero) ${DOCUMENT}`);
const TEMPLATE_PATTERN = /\b(?:template|sample (?:letter|notice|form)|(?:plantilla|modelo) (?:de|para))\b/;
const BACK_REFERENCE_PATTERN = /\b(?:it|that|this|one|the (?:letter|notice|plan|form)|es[aeo]|la carta|el aviso)\b/;
const FUNCTION_WORDS = new Set('a an the of to for or with al de del el la un para por'.split(' '));

function normalizeText(text: string): string {
  return splitSearchWords(text).join(' ');
}

/** True for "Write a refund letter", and false for "When must I write a refund letter?". */
export function isDraftRequest(question: string): boolean {
  return question.split(/(?<=[.,;!?\n])/).some((clause) => {
    const text = normalizeText(clause);
    // Spanish asks "Do I need a notice?" in the words of "I need a notice".
    const isStatement = !/[¿?]/.test(clause);
    return COMMAND_PATTERN.test(text) || TEMPLATE_PATTERN.test(text) || (isStatement && NEED_PATTERN.test(text));
  });
}

function listStems(text: string): string[] {
  return splitSearchWords(text)
    .filter((word) => !FUNCTION_WORDS.has(word))
    .map((word) => word.replace(/(?<=\w{3})(?:ing|es|ed|s|e)$/, ''));
}

/** Returns the template with the longest keyword or title whose words are all in `text`. */
function matchTemplate<Template extends Pick<DraftTemplate, 'title' | 'keywords'>>(
  text: string,
  templates: Template[],
): Template | undefined {
  const stems = new Set(listStems(text));
  return templates
    .flatMap((template) => [template.title, ...template.keywords].map((phrase) => ({ template, phrase })))
    .map(({ template, phrase }) => ({ template, phraseStems: listStems(phrase) }))
    .filter(({ phraseStems }) => phraseStems.length > 0 && phraseStems.every((stem) => stems.has(stem)))
    .toSorted((first, second) => second.phraseStems.length - first.phraseStems.length)[0]?.template;
}

/** Returns the template that a draft request names. "Write that letter" takes its subject from `previousQuestion`. */
export function selectTemplate<Template extends Pick<DraftTemplate, 'title' | 'keywords'>>(
  templates: Template[],
  request: string,
  previousQuestion = '',
): Template | undefined {
  const hasBackReference = BACK_REFERENCE_PATTERN.test(normalizeText(request));
  return (
    matchTemplate(request, templates) ?? (hasBackReference ? matchTemplate(previousQuestion, templates) : undefined)
  );
}
