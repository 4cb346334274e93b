// Reads one file, in a thread of its own, so that no file holds up a check-in or uses up the server's memory.
import { parentPort } from 'node:worker_threads';
import { HttpError } from '../http/http-error.js';
import { readFile } from './read-file.js';

parentPort.on('message', async ({ bytes, options }) => {
  try {
    parentPort.postMessage({ file: await readFile(Buffer.from(bytes), options) });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    parentPort.postMessage({ refusal: error.body });
  }
});
