import { describe, expect, it } from 'vitest';
import { createRecording } from '../factories/content.js';
import { createUser } from '../factories/users.js';
import { clock, createClient, useTestServer } from '../support/test-server.js';

useTestServer();

async function requestAudio(headers: Record<string, string>) {
  const recording = await createRecording({ audio: Buffer.from('0123456789') });
  const client = createClient(await createUser());
  return client.get(`/recordings/${recording.id}/audio`).set(headers).responseType('blob');
}

describe('recordings', () => {
  it('lists a locked recording without its transcript', async () => {
    const { id, topic, title, durationSeconds } = await createRecording({ isFree: false });

    const response = await createClient(await createUser()).get('/recordings');

    expect(response.body.items).toEqual([{ id, topic, title, durationSeconds, isLocked: true }]);
  });

  it.each([
    { suffix: '', examPrepAccess: false, status: 403 },
    { suffix: '/audio', examPrepAccess: false, status: 403 },
    { suffix: '', examPrepAccess: true, status: 200 },
    { suffix: '/audio', examPrepAccess: true, status: 200 },
  ])('answers $status for premium$suffix when examPrepAccess is $examPrepAccess', async (testCase) => {
    await createRecording({ id: 'premium', isFree: false });
    const client = createClient(await createUser({ examPrepAccess: testCase.examPrepAccess }));

    const response = await client.get(`/recordings/premium${testCase.suffix}`);

    expect(response.status).toBe(testCase.status);
  });

  it('answers 404 for a retired recording', async () => {
    const recording = await createRecording({ retiredAt: clock.getNow() });

    const response = await createClient(await createUser()).get(`/recordings/${recording.id}/audio`);

    expect(response.status).toBe(404);
  });
});

describe('audio ranges', () => {
  it('sends the whole file without a Range header', async () => {
    const response = await requestAudio({});

    expect([response.status, String(response.body)]).toEqual([200, '0123456789']);
    expect(response.headers).toMatchObject({ 'accept-ranges': 'bytes', 'content-type': 'audio/mp4' });
  });

  it.each([
    ['bytes=0-1', 'bytes 0-1/10', '01'],
    ['bytes=7-', 'bytes 7-9/10', '789'],
    ['bytes=-2', 'bytes 8-9/10', '89'],
    ['bytes=9-99999999999', 'bytes 9-9/10', '9'],
  ])('answers %s with %s', async (range, contentRange, bytes) => {
    const response = await requestAudio({ Range: range });

    expect([response.status, response.get('Content-Range'), String(response.body)]).toEqual([206, contentRange, bytes]);
  });

  it('answers 416 for a range past the end', async () => {
    const response = await requestAudio({ Range: 'bytes=10-' });

    expect([response.status, response.get('Content-Range')]).toEqual([416, 'bytes */10']);
  });

  it.each(['malformed', 'bytes=0-1,5-6', 'seconds=0-1'])('ignores the Range header %s', async (range) => {
    const response = await requestAudio({ Range: range });

    expect([response.status, String(response.body)]).toEqual([200, '0123456789']);
  });
});
