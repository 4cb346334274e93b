// npm runs this when it packs the project, when another project installs it from a git address,
// and after an install in the checkout itself. The last needs no web app: `npm start` builds it.
import { realpathSync } from 'node:fs';
import { buildIfStale, ROOT } from './lib/project.mjs';

const { npm_command: command, INIT_CWD: askedFrom = ROOT } = process.env;
const isOwnInstall =
  ['ci', 'install'].includes(command) && realpathSync(askedFrom) === realpathSync(ROOT);
if (!isOwnInstall) buildIfStale();
