// This runs before anything is installed, and on any version of Node. So it imports only Node's own
// modules, and uses no recent syntax.
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

/** One line that says why this Node will not do, or null if it will. */
export function nodeProblem() {
  const oldest = require('../package.json').engines.node.replace('>=', '');
  const running = process.versions.node;
  if (running.localeCompare(oldest, 'en', { numeric: true }) >= 0) return null;
  return `Club Kiosk needs Node ${oldest} or later, and this is ${running}. Install a newer one from https://nodejs.org.`;
}

/** One line that says why SQLite does not load and how to mend it, or null if it loads. */
export function sqliteProblem() {
  const folder = path.dirname(require.resolve('better-sqlite3/package.json'));
  try {
    const Database = require('better-sqlite3');
    new Database(':memory:').close();
    return null;
  } catch (error) {
    const cause =
      error.code === 'ERR_DLOPEN_FAILED'
        ? 'was built for another version of Node or another computer'
        : 'has not been built';
    return (
      `SQLite's driver ${cause}. Run \`npm run install --prefix "${folder}"\`. If that cannot ` +
      'download one, it compiles it, which needs Python, make and a C++ compiler.'
    );
  }
}

export function exitOn(problem) {
  if (!problem) return;
  console.error(problem);
  process.exit(1);
}
