import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inRoot, ROOT } from './project.mjs';

export const EXPO_CLI = inRoot('node_modules/expo/bin/cli');

/** The environment for Expo's command line, which keeps it off the network. */
export const expoEnv = (settings) => ({
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...settings,
});

/** Runs an Expo command that ends by itself, and resolves to what it printed. */
export async function expo(args, settings) {
  const options = { cwd: ROOT, env: expoEnv(settings), maxBuffer: 1e8 };
  return (await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], options)).stdout;
}

/** Bundles the app for production on each of `platforms`. */
export function exportApp(platforms, folder, ...flags) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  return expo(['export', ...targets, '--output-dir', folder, ...flags], { NODE_ENV: 'production' });
}
