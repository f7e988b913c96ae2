import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { FakeClock } from '@dev/fakes/FakeClock';
import { HttpQrzClient, QRZ_TIMEOUT_MS } from '@platform/HttpQrzClient';

const API_KEY = 'ABCD-0A0B-1C1D-2E2F';
const RECORD = '<CALL:5>K1ABC <RST_SENT:3>+05 <COMMENT:7>R&R=50% <EOR>';
const FAILURE = 'STATUS=FAIL&RESULT=FAIL&REASON=';
const NO_SUBSCRIPTION = 'user does not have a valid QRZ subscription to use this function';

let server;

/** Starts a loopback server that answers with `body`, or passes the response to it if it is a function. */
async function startClient(body, status = 200) {
  const requests = [];
  server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await readText(request)));
    requests.push({ method: request.method, headers: request.headers, form });
    return typeof body === 'function' ? body(response) : response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const clock = new FakeClock(0);
  const url = `http://127.0.0.1:${server.address().port}/api`;
  return { client: new HttpQrzClient({ url, clock, fetch }), clock, requests };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts the key and the record as a form, and identifies the app', async () => {
  const { client, requests } = await startClient('RESULT=OK&LOGID=1&COUNT=1');

  await client.insertRecord(API_KEY, RECORD);

  expect(requests).toEqual([
    {
      method: 'POST',
      headers: expect.objectContaining({
        'content-type': 'application/x-www-form-urlencoded',
        'user-agent': expect.stringMatching(/^Faintwave\/\d+\.\d+\.\d+$/),
      }),
      form: { KEY: API_KEY, ACTION: 'INSERT', ADIF: RECORD },
    },
  ]);
});

test('reads the logbook from a STATUS reply', async () => {
  const { client, requests } = await startClient(
    'COUNT=1284&BOOK_NAME=Home & 100% portable=yes&RESULT=OK&ACTION=STATUS&CALLSIGN=K1ABC&OWNER=K1ABC' +
      '&BOOKID=7&CONFIRMED=9&DXCC_COUNT=87&START_DATE=2019-01-01&END_DATE=2030-12-31\n',
  );

  const logbook = await client.fetchLogbook(API_KEY);

  expect(requests[0].form).toEqual({ KEY: API_KEY, ACTION: 'STATUS' });
  expect(logbook).toEqual({
    callsign: 'K1ABC',
    contactCount: 1284,
    startDate: '2019-01-01',
    endDate: '2030-12-31',
  });
});

test.each([
  ['RESULT=OK&LOGID=1214088774&COUNT=1', { status: 'added', logId: '1214088774' }],
  ['COUNT=1&LOGIDS=77&RESULT=OK\n', { status: 'added', logId: '77' }],
  ['RESULT=REPLACE&COUNT=1', { status: 'added', logId: null }],
  [`${FAILURE}Unable to add QSO to database: duplicate&EXTENDED=`, { status: 'duplicate' }],
  ['STATUS=FAIL&REASON=Unable to add QSO to database: duplicate\n', { status: 'duplicate' }],
])('accepts %j', async (body, expected) => {
  const { client } = await startClient(body);

  expect(await client.insertRecord(API_KEY, RECORD)).toEqual(expected);
});

test.each([
  [
    'wrong station_callsign for this logbook K1ABC/P doesnt match book callsign K1ABC',
    'wrongCallsign',
  ],
  [
    'QRZ Internal Error: Unable to add QSO to database.&EXTENDED=add_qso: outside date range,',
    'outsideDateRange',
  ],
  ['Unable to add QSO&EXTENDED=DXCC could not be determined for Q1ABC', 'unknownEntity'],
  ['cannot determine band from 0', 'missingBand'],
  ['required field missing mode', 'missingMode'],
])('classifies the refusal %j', async (text, reason) => {
  const { client } = await startClient(FAILURE + text);

  expect(await client.insertRecord(API_KEY, RECORD)).toMatchObject({
    status: 'refused',
    refusal: { reason },
  });
});

test.each([
  ['missing &lt;eor&gt;', 'missing <eor>'],
  [`book ${API_KEY} (abcd0a0b1c1d2e2f) is locked`, 'book [key] ([key]) is locked'],
])('passes on the unknown refusal %j', async (text, detail) => {
  const { client } = await startClient(FAILURE + text);

  expect(await client.insertRecord(API_KEY, RECORD)).toEqual({
    status: 'refused',
    refusal: { reason: 'other', detail },
  });
});

describe.each(['fetchLogbook', 'insertRecord'])('%s', method => {
  test.each([
    [401, 'RESULT=AUTH&REASON=invalid api key\n', 'invalidKey'],
    [401, `STATUS=AUTH&RESULT=AUTH&REASON=invalid api key ${API_KEY}\n&EXTENDED=`, 'invalidKey'],
    [200, 'STATUS=AUTH&REASON=invalid api key ABCD0A0B1C1D2E2F\n', 'invalidKey'],
    [200, `RESULT=AUTH&REASON=${NO_SUBSCRIPTION}`, 'noSubscription'],
    [
      401,
      `RESULT=AUTH&REASON=${NO_SUBSCRIPTION}, if you have purchased a new subscription please wait 300 seconds`,
      'noSubscription',
    ],
    [503, 'Service Unavailable', 'unavailable'],
    [200, `<html><a href="/api?KEY=${API_KEY}">Sign in to Wi-Fi</a></html>`, 'unavailable'],
    [200, '', 'unavailable'],
  ])('rejects HTTP %i %j as %s, without the key', async (status, body, code) => {
    const { client } = await startClient(body, status);

    const error = await client[method](API_KEY, RECORD).catch(cause => cause);

    expect(error.code).toBe(code);
    expect(error.message).not.toMatch(/0A0B/i);
  });
});

test('rejects a dropped connection as unavailable', async () => {
  const { client } = await startClient(response => response.destroy());

  await expect(client.insertRecord(API_KEY, RECORD)).rejects.toMatchObject({ code: 'unavailable' });
});

test('rejects a response that stalls as unavailable after the timeout', async () => {
  const { client, clock } = await startClient(response => response.write('RESULT='));
  const outcome = client.insertRecord(API_KEY, RECORD).catch(error => error);
  await once(server, 'request');

  await clock.advance(QRZ_TIMEOUT_MS);

  expect(await outcome).toMatchObject({
    code: 'unavailable',
    message: expect.stringContaining('no response'),
  });
});
