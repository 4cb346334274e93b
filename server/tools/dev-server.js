// The server that `npm run dev` restarts on each change. Its data folder outlives the restarts.
import { serveDemo } from '../demo/serve.js';

await serveDemo(process.env, { dataDir: process.argv[2] });
