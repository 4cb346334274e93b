import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inRoot, ROOT } from './project.mjs';

/** Runs Expo's command line, off the network, and resolves to what it printed. */
export async function expo(args, settings = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const command = [inRoot('node_modules/expo/bin/cli'), ...args];
  const options = { cwd: ROOT, env, maxBuffer: 1e8 };
  return (await promisify(execFile)(process.execPath, command, options)).stdout;
}

/** Bundles the app for production on each of `platforms`. */
export function exportApp(platforms, folder, ...flags) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  return expo(['export', ...targets, '--output-dir', folder, ...flags], { NODE_ENV: 'production' });
}
