import { readFileSync } from 'node:fs';

export const docsPage = (name) =>
  readFileSync(new URL(`../../../docs/${name}`, import.meta.url), 'utf8');
