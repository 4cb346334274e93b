// Bundles the app for iOS and Android, which catches imports that only a browser accepts.
import { exportApp } from './lib/expo.mjs';
import { inRoot, installIfMissing } from './lib/project.mjs';

installIfMissing({ sqlite: false });
// Hermes's compiler is built for x64 only on Linux.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
console.log(await exportApp(['ios', 'android'], inRoot('dist/native'), ...flags));
