import { buildIfStale, installIfMissing } from './lib/project.mjs';

installIfMissing();
buildIfStale();
// In this process, so that a signal reaches the server itself.
await import('../server/cli.js');
