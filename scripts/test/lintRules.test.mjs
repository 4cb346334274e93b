import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { inRoot, ROOT } from '../lib/project.mjs';

const eslint = new ESLint({ cwd: ROOT });
const LAYER = 'import/no-restricted-paths';
const HERMES = 'no-restricted-properties';

const CASES = [
  ['hooks/x.js', "import '../services/device/ids';", null],
  ['utils/x.js', "import '../constants/icons.json';", null],
  ['server/x.js', "import '../domain/phone.js';", null],
  ['redux/x.js', "import '../services/device/ids';", LAYER],
  ['redux/x.js', "import('../services/device/ids');", LAYER],
  ['domain/x.js', "import '../constants/icons.json';", LAYER],
  ['screens/kiosk/X.jsx', "import '../../server/config.js';", LAYER],
  ['services/x.js', "import '../test-utils/fakeNetInfo';", LAYER],
  ['server/x.js', "import '../services/device/ids.js';", LAYER],
  ['scripts/x.mjs', "import '../e2e/support/club.mjs';", LAYER],
  ['screens/X.jsx', 'export const X = () => <b>Hello</b>;', 'react/jsx-no-literals'],
  ['screens/X.jsx', 'export const X = () => <b title="Hello" />;', 'no-restricted-syntax'],
  ['hooks/x.js', "export const x = { label: 'Hello' };", 'no-restricted-syntax'],
  ['domain/x.js', "import 'node:crypto';", 'import/no-nodejs-modules'],
  ['domain/x.js', "new Intl.PluralRules('en');", HERMES],
  ['components/X.jsx', "Intl.supportedValuesOf('timeZone');", HERMES],
  ['App.js', 'export const { Segmenter } = Intl;', HERMES],
  ['server/x.js', "Intl.supportedValuesOf('timeZone');", null],
];

for (const [file, code, rule] of CASES) {
  test(`${file} ${rule ? 'may not' : 'may'} say ${code}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath: inRoot(file) });
    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      rule ? [rule] : [],
    );
  });
}
