// The real server in a process of its own, with a clock and a phone that its parent holds.
import { buildApp } from '../../server/app.js';
import { readConfig } from '../../server/config.js';

let clockOffset = Number(process.argv[2]);

const RealDate = Date;
const now = () => RealDate.now() + clockOffset;
globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, kind) => Reflect.construct(target, args.length ? args : [now()], kind),
  get: (target, name) => (name === 'now' ? now : target[name]),
});

const sendSms = (sms) => new Promise((sent) => process.send({ sms }, sent));
const app = await buildApp(readConfig(process.env), { sendSms });
await app.listen({ host: '127.0.0.1', port: Number(process.env.PORT) });

process.on('message', (message) => {
  clockOffset = message.clockOffset;
  process.send({ ready: true });
});
process.on('disconnect', () => process.exit());
process.send({ ready: true });
