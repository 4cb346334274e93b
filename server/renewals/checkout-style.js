import { readFileSync } from 'node:fs';
import { PALETTES } from '../../constants/tokens.js';

/** A palette as CSS variables: `page` becomes `--page`, and `tones.brand.text` `--tones-brand-text`. */
const variablesOf = (tokens, prefix = '-') =>
  Object.entries(tokens)
    .map(([name, value = 'none']) =>
      typeof value === 'string'
        ? `${prefix}-${name}: ${value};`
        : variablesOf(value, `${prefix}-${name}`),
    )
    .join(' ');

/** The checkout page's style sheet, in the app's colours. */
export const CHECKOUT_STYLE = [
  `:root { ${variablesOf(PALETTES.light)} }`,
  `@media (prefers-color-scheme: dark) { :root { ${variablesOf(PALETTES.dark)} } }`,
  readFileSync(new URL('./checkout.css', import.meta.url), 'utf8'),
].join('\n');
