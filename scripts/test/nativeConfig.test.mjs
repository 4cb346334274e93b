import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { scratchFolder } from '../../server/test/support/programs.js';
import { expo } from '../lib/expo.mjs';
import { inRoot, ROOT } from '../lib/project.mjs';

const UNSET = { API_URL: undefined, BUGSNAG_API_KEY: undefined, KIOSK_HOME_APP: undefined };
const OPENS_LINKS = ['DEFAULT', 'BROWSABLE'];
const nameOf = ({ $ }) => $['android:name'].split('.').pop();

/** What a native build would be made from, with these settings. */
async function introspect(settings) {
  const args = ['config', '--type', 'introspect', '--json'];
  const { extra, ios, _internal } = JSON.parse(await expo(args, { ...UNSET, ...settings }));
  const { manifest } = _internal.modResults.android.manifest;
  const [application] = manifest.application;
  const [activity] = application.activity;
  const categories = activity['intent-filter'].map(({ category }) => category.map(nameOf));
  const { infoPlist } = _internal.modResults.ios;
  return { extra, ios, manifest, application, activity, categories, infoPlist };
}

/** Gradle merges each library's own manifest into the app's, which introspection does not show. */
function permissionsOfLibraries() {
  const { packages } = JSON.parse(readFileSync(inRoot('package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .map((folder) => inRoot(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*\.(\w+)"/g)])
    .map(([, name]) => name);
}

describe('a build for an HTTPS server', async () => {
  const build = await introspect({ API_URL: 'https://kiosk.example.com/' });

  test('is marked for lock-task mode, and is not a home app', () => {
    assert.equal(build.activity.$['android:lockTaskMode'], 'if_whitelisted');
    assert.deepEqual(build.categories, [['LAUNCHER'], OPENS_LINKS]);
  });

  test('asks Android only for the network, vibration and sound', () => {
    const declared = build.manifest['uses-permission'];
    const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const asked = new Set([...declared.map(nameOf), ...permissionsOfLibraries()]);

    assert.deepEqual([...asked].filter((name) => !blocked.includes(name)).sort(), [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    assert.equal(build.application.service, undefined);
  });

  test('asks iOS only for the local network, and for no background mode', () => {
    const keys = Object.keys(build.infoPlist);
    assert.deepEqual(
      keys.filter((key) => /UsageDescription|BackgroundModes/.test(key)),
      ['NSLocalNetworkUsageDescription'],
    );
  });

  test('fills a tablet in any orientation', () => {
    assert.equal(build.ios.supportsTablet, true);
    assert.equal(build.infoPlist.UIRequiresFullScreen, true);
    assert.equal(build.infoPlist.UISupportedInterfaceOrientations.length, 4);
    assert.equal(build.activity.$['android:screenOrientation'], 'unspecified');
  });

  test('has its server, no crash reports and no cloud backup, and can be given a local server', () => {
    assert.deepEqual(build.extra, { apiUrl: 'https://kiosk.example.com', bugsnag: {} });
    assert.equal(build.application.$['android:usesCleartextTraffic'], 'true');
    assert.deepEqual(build.infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    assert.ok(build.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('clubkiosk'));
    assert.equal(build.application.$['android:allowBackup'], 'false');
  });
});

test('settings make it the home app and turn on Bugsnag, and it needs no server', async () => {
  const build = await introspect({
    BUGSNAG_API_KEY: 'key',
    KIOSK_HOME_APP: 'true',
  });

  assert.deepEqual(build.categories, [['LAUNCHER'], OPENS_LINKS, ['HOME', 'DEFAULT']]);
  assert.deepEqual(build.extra, { bugsnag: { apiKey: 'key' } });
});

test('an unreadable or unsafe server address stops the build, and names the setting', async () => {
  for (const API_URL of ['my club', 'http://kiosk.example.com'])
    await assert.rejects(expo(['config'], { API_URL }), /API_URL must be/);
});

test('`expo prebuild` writes the native projects and changes no tracked file', async () => {
  const copy = scratchFolder();
  const git = (...args) => execFileSync('git', args, { cwd: copy, encoding: 'utf8' });
  git('clone', '--quiet', ROOT, '.');
  symlinkSync(inRoot('node_modules'), path.join(copy, 'node_modules'));
  await expo(['prebuild', copy, '--no-install']);

  assert.ok(existsSync(path.join(copy, 'android/app/build.gradle')));
  assert.match(
    readFileSync(path.join(copy, 'ios/ClubKiosk/Info.plist'), 'utf8'),
    /UIApplicationSceneManifest/,
  );
  assert.equal(git('status', '--porcelain', '--', ':!node_modules'), '');
});
