import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { serialQueue } from '../../domain/concurrency.js';
import { HttpError } from '../http/http-error.js';
import { MINUTE, SECOND } from '../time.js';
import { tooMuch } from './refusals.js';

const READER = new URL('./reader-thread.js', import.meta.url);
const READER_OPTIONS = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: 384 } };
const READING_TIME = 30 * SECOND;

/** Starting the thread takes longer than reading most files, and a preview is soon followed by its import. */
const KEPT_FOR = 2 * MINUTE;

const oneAtATime = serialQueue();
let thread, idleTimer;

function stopThread() {
  thread?.terminate();
  thread = null;
}

async function askThread(task) {
  clearTimeout(idleTimer);
  thread ??= new Worker(READER, READER_OPTIONS).on('error', stopThread);
  thread.unref();
  thread.postMessage(task);
  try {
    return await once(thread, 'message', { signal: AbortSignal.timeout(READING_TIME) });
  } catch (error) {
    stopThread();
    throw ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code) ? tooMuch() : error;
  } finally {
    idleTimer = setTimeout(stopThread, KEPT_FOR).unref();
  }
}

/** Resolves to what `readFile` gives. */
export async function readInThread(bytes, options) {
  const [{ file, refusal }] = await oneAtATime(() => askThread({ bytes, options }));
  if (refusal) throw new HttpError(refusal.error, refusal.message, refusal);
  return file;
}
