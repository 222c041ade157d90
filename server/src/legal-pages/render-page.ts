import Handlebars from 'handlebars';
import type { Language } from '../common/schemas.js';

export interface WebPage {
  title: string;
  sections: { heading?: string; paragraphs: string[] }[];
  links?: { label: string; url: string }[];
  form?: {
    action: string;
    label: string;
    inputName: 'email' | 'code';
    /** The address of the first step, carried into the second. */
    email?: string;
    error?: string;
    submitLabel: string;
  };
}

const NAVIGATION_LABELS = {
  en: { terms: 'Terms', privacy: 'Privacy', support: 'Support', 'delete-account': 'Delete an account' },
  es: { terms: 'Términos', privacy: 'Privacidad', support: 'Ayuda', 'delete-account': 'Eliminar una cuenta' },
};

// Handlebars escapes every {{value}}, so configuration and typed text stay text.
const renderTemplate = Handlebars.compile(`<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Sabal</title>
<style>
  :root { color-scheme: light dark; }
  body { margin: 0; background: light-dark(#f4f6f3, #0b100e); color: light-dark(#16211c, #f3f6f3); font: 17px/1.55 system-ui, sans-serif; }
  header { background: #14382b; color: #d8ee6b; font-size: 22px; font-weight: 800; }
  header div, main, nav { box-sizing: border-box; margin: auto; max-width: 680px; padding: 16px 20px; }
  h1 { font-size: 28px; line-height: 1.2; } h2 { font-size: 19px; margin: 28px 0 0; }
  a { color: light-dark(#1f6b4a, #b9dd6a); } nav a { display: inline-block; margin-right: 18px; padding: 10px 0; }
  label { display: block; font-weight: 600; margin-bottom: 6px; }
  input, button, .button { box-sizing: border-box; border-radius: 16px; font: inherit; min-height: 52px; padding: 12px 16px; width: 100%; }
  input { border: 1px solid #7f8b84; }
  button, .button { background: #d8ee6b; border: 0; color: #10231b; display: block; font-weight: 700; margin-top: 14px; text-align: center; text-decoration: none; }
  [role=alert] { color: light-dark(#b3261e, #ff9f96); }
</style>
</head>
<body>
<header><div>Sabal</div></header>
<main>
<h1>{{title}}</h1>
{{#each sections}}{{#if heading}}<h2>{{heading}}</h2>{{/if}}{{#each paragraphs}}<p>{{this}}</p>{{/each}}{{/each}}
{{#each links}}<a class="button" href="{{url}}">{{label}}</a>{{/each}}
{{#with form}}
<form method="post" action="{{action}}?language={{@root.language}}">
<label for="field">{{label}}</label>
{{#if @root.isCodeForm}}
<input type="hidden" name="email" value="{{email}}">
<input id="field" name="code" inputmode="numeric" autocomplete="one-time-code" required>
{{else}}
<input id="field" name="email" type="email" autocomplete="email" value="{{email}}" required>
{{/if}}
{{#if error}}<p role="alert">{{error}}</p>{{/if}}
<button>{{submitLabel}}</button>
</form>
{{/with}}
</main>
<nav>{{#each navigation}}<a href="/legal/{{@key}}?language={{@root.language}}">{{this}}</a>{{/each}}</nav>
</body>
</html>`);

export function renderPage(page: WebPage, language: Language): string {
  return renderTemplate({
    ...page,
    language,
    navigation: NAVIGATION_LABELS[language],
    isCodeForm: page.form?.inputName === 'code',
  });
}
