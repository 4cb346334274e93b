const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const MANIFEST_IN = {
  'package.json': (json) => json,
  'package-lock.json': (json) => json.packages[''],
};

function removeAddedDependencies(mod) {
  for (const [name, manifestIn] of Object.entries(MANIFEST_IN)) {
    const file = path.join(mod.modRequest.projectRoot, name);
    const json = JSON.parse(readFileSync(file, 'utf8'));
    const { dependencies, devDependencies } = manifestIn(json);
    Object.keys(devDependencies).forEach((library) => delete dependencies[library]);
    writeFileSync(file, `${JSON.stringify(json, null, 2)}\n`);
  }
  return mod;
}

/**
 * `expo prebuild` adds Expo, React and React Native to `dependencies`, and has no option not to.
 * They are `devDependencies` here, so that a host installs only the server's libraries. This takes
 * the additions out again.
 */
module.exports = (config) =>
  ['android', 'ios'].reduce(
    (modded, platform) => withDangerousMod(modded, [platform, removeAddedDependencies]),
    config,
  );
