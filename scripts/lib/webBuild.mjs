import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';
import { filesUnder } from './project.mjs';

async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,wav,webmanifest}'],
    globIgnores: ['sw*.js'],
    swDest: path.join(folder, 'sw.js'),
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // Only the app's own address: the API and the checkout page always go to the server.
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(\?.*)?$/],
    // A new version waits for the page's word; see services/device/appUpdate.web.js.
    skipWaiting: false,
    clientsClaim: true,
    importScripts: ['sw-routes.js'],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

async function writeCompressedCopies(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
}

/** Turns Expo's web export into a PWA that a server can send compressed. */
export async function finishWebBuild(folder) {
  await writeServiceWorker(folder);
  const compressible = filesUnder(folder).filter((file) =>
    /\.(html|js|css|ttf|wav|webmanifest)$/.test(file),
  );
  await Promise.all(compressible.map(writeCompressedCopies));
}
