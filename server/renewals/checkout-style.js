import { readFileSync } from 'node:fs';
import { ACCENTS, LOGO_BACKGROUND, palettesOf } from '../../constants/tokens.js';

/** A palette as CSS variables: `page` becomes `--page`, and `tones.brand.text` `--tones-brand-text`. */
const variablesOf = (tokens, prefix = '-') =>
  Object.entries(tokens)
    .map(([name, value = 'none']) =>
      typeof value === 'string'
        ? `${prefix}-${name}: ${value};`
        : variablesOf(value, `${prefix}-${name}`),
    )
    .join(' ');

const RULES = readFileSync(new URL('./checkout.css', import.meta.url), 'utf8');

/** The checkout page's style sheet, in the app's colours for this accent. */
export function checkoutStyle(accent = ACCENTS[0]) {
  const { light, dark } = palettesOf(accent);
  return [
    `:root { ${variablesOf({ ...light, logoBackground: LOGO_BACKGROUND })} }`,
    `@media (prefers-color-scheme: dark) { :root { ${variablesOf(dark)} } }`,
    RULES,
  ].join('\n');
}
