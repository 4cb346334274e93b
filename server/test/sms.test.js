import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { smsSender } from '../auth/sms.js';
import { readConfig } from '../config.js';
import { expectError, expectStatus } from './support/client.js';
import { onEachEngine, SQLITE } from './support/engines.js';
import { startServer } from './support/in-process.js';

const SMS = { to: '+12015550123', text: 'a "b" & <c> {to} 100%' };

async function startGateway(t) {
  const gateway = { status: 202, calls: [] };
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const { searchParams: query } = new URL(request.url, gateway.url);
    gateway.calls.push({ method, headers, query, body: await readText(request) });
    await gateway.delay;
    response.writeHead(gateway.status, { location: '/elsewhere' }).end(gateway.answer);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return Object.assign(gateway, { url: `http://127.0.0.1:${server.address().port}/send` });
}

async function sendThrough(t, query, env) {
  const gateway = await startGateway(t);
  await smsSender(readConfig({ SMS_URL: gateway.url + query, ...env }).sms)(SMS);
  return gateway.calls[0];
}

test('without a body it is a GET, with the + and the text encoded', async (t) => {
  const { method, query } = await sendThrough(t, '?to={to}&text={text}');
  assert.deepEqual([method, Object.fromEntries(query)], ['GET', SMS]);
});

test('a body is a form unless the headers say otherwise', async (t) => {
  const { method, body } = await sendThrough(t, '', { SMS_BODY: 'to={to}&text={text}' });
  assert.deepEqual([method, Object.fromEntries(new URLSearchParams(body))], ['POST', SMS]);
});

test('a JSON body is escaped as JSON, and the headers are sent', async (t) => {
  const { body, headers } = await sendThrough(t, '', {
    SMS_BODY: '{"to":"{to}","text":"{text}"}',
    SMS_HEADERS: '{"Content-Type":"application/json","Authorization":"Bearer key"}',
  });
  assert.deepEqual([JSON.parse(body), headers.authorization], [SMS, 'Bearer key']);
});

test('an XML body is escaped as XML', async (t) => {
  const env = { SMS_BODY: '<m>{text}</m>', SMS_HEADERS: '{"content-type":"text/xml"}' };
  const { body } = await sendThrough(t, '?to={to}', env);
  assert.equal(body, '<m>a &#34;b&#34; &#38; &#60;c&#62; {to} 100%</m>');
});

test('a slow gateway is not waited for, but the code that it delivers works', async (t) => {
  const gateway = await startGateway(t);
  let answer;
  gateway.delay = new Promise((resolve) => (answer = resolve));
  const env = { ...(await SQLITE.newStore()), SMS_URL: `${gateway.url}?to={to}&text={text}` };
  const server = await startServer(t, env, { sendSms: undefined });
  const phoneE164 = SMS.to;
  assert.equal(
    expectError(await server.post('/auth/code', { phoneE164 }), 502, 'sms_failed').mayArrive,
    true,
  );
  answer();
  const code = gateway.calls[0].query.get('text').slice(0, 6);
  expectStatus(await server.post('/auth/verify', { phoneE164, code }), 200);
});

test('SMS_SUCCESS tells a success from an error that comes with a 200', async (t) => {
  const gateway = await startGateway(t);
  const send = smsSender(
    readConfig({ SMS_URL: `${gateway.url}?{to}{text}`, SMS_SUCCESS: '"status": ?"queued"' }).sms,
  );
  gateway.answer = '{"status": "no credit"}';
  await assert.rejects(send(SMS), { code: 'NOT_SMS_SUCCESS' });
  gateway.answer = '{"status": "queued"}';
  await send(SMS);
});

onEachEngine('a refusal is a 502 that leaks nothing and uses up no code', async (t, store) => {
  const gateway = await startGateway(t);
  const SMS_URL = `${gateway.url}?password=hunter2&to={to}&text={text}`;
  const server = await startServer(t, { ...store, SMS_URL }, { sendSms: undefined });
  const phoneE164 = SMS.to;
  const lastCode = () => gateway.calls.at(-1).query.get('text').match(/\d{6}/)[0];

  for (const status of [500, 401, 302, 500, 500, 500]) {
    gateway.status = status;
    const reply = expectError(await server.post('/auth/code', { phoneE164 }), 502, 'sms_failed');
    assert.ok(!JSON.stringify(reply).includes(lastCode()));
  }
  assert.equal(gateway.calls.length, 6);
  const verify = () => server.post('/auth/verify', { phoneE164, code: lastCode() });
  expectError(await verify(), 401, 'code_incorrect');
  assert.match(server.logs.join(''), /HTTP_401/);
  assert.doesNotMatch(server.logs.join(''), /hunter2|2015550123/);

  gateway.status = 200;
  expectStatus(await server.post('/auth/code', { phoneE164 }), 204);
  expectStatus(await verify(), 200);
});
