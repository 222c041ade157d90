import { describe, expect, it } from 'vitest';
import { formatCode, hashCode } from '../../src/auth/code-digits.js';
import { SignInCode } from '../../src/auth/sign-in-code.entity.js';
import { hashEmail, Purchase } from '../../src/users/purchase.entity.js';
import { createUser } from '../factories/users.js';
import { requestCode, signInWithCode, submitCode } from '../support/sign-in.js';
import { clock, createClient, getManager, inbox, useTestServer, waitForJobs } from '../support/test-server.js';

useTestServer();

const EMAIL = 'ana@example.com';

async function submitWrongCodes(rightCode: string, guessCount: number, sendGuess = submitCode): Promise<void> {
  const wrongCode = formatCode((Number(rightCode) + 1) % 1_000_000);
  for (let guessIndex = 0; guessIndex < guessCount; guessIndex++) await sendGuess(EMAIL, wrongCode).expect(422);
}

function postCodeRequest(email: string, language = 'en') {
  return createClient().post('/auth/codes').send({ email, language });
}

function checkCode(email: string, code: string) {
  return createClient().post('/auth/code-checks').send({ email, code });
}

describe('sign-in', () => {
  it('returns a token that opens the new account', async () => {
    const { body } = await signInWithCode(EMAIL);

    const response = await createClient(body).get('/profile');

    expect(response.body).toMatchObject({ email: EMAIL, displayName: 'New User', role: 'user', mode: null });
  });

  it('trims and lower-cases the address', async () => {
    const user = await createUser({ email: EMAIL });

    const response = await signInWithCode('  Ana@Example.com ');

    expect(response.body.profile.id).toBe(user.id);
  });

  it('answers a known and an unknown address alike', async () => {
    await createUser({ email: EMAIL });

    const responses = [await postCodeRequest(EMAIL), await postCodeRequest('unknown@example.com')];

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  it('mails the code in the requested language', async () => {
    await postCodeRequest(EMAIL, 'es');
    await waitForJobs();

    expect(inbox.listMessages(EMAIL)[0]?.subject).toMatch(/^\d{6} es su código/);
  });

  it('keeps the code usable when a new account lacks its registration', async () => {
    const code = await requestCode(EMAIL);

    const firstResponse = await createClient().post('/auth/sessions').send({ email: EMAIL, code, language: 'en' });
    const secondResponse = await submitCode(EMAIL, code);

    expect([firstResponse.body.code, secondResponse.status]).toEqual(['registration_required', 200]);
  });

  it('refuses the right code after five wrong ones', async () => {
    const code = await requestCode(EMAIL);
    await submitWrongCodes(code, 5);

    const response = await submitCode(EMAIL, code);

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'code', code: 'wrong_code' }] });
  });

  it('creates one session for two simultaneous right codes', async () => {
    const code = await requestCode(EMAIL);

    const responses = await Promise.all([submitCode(EMAIL, code), submitCode(EMAIL, code)]);

    expect(responses.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 422]);
  });

  it('keeps the leading zero of a code', async () => {
    await requestCode(EMAIL);
    const { id } = await getManager().findOneByOrFail(SignInCode, { email: EMAIL });
    await getManager().update(
      SignInCode,
      { id },
      { codeHash: (await hashCode(formatCode(12_345), id)).toString('hex') },
    );

    const response = await submitCode(EMAIL, '012345');

    expect(response.status).toBe(200);
  });

  it('refuses a code after ten minutes', async () => {
    const code = await requestCode(EMAIL);
    clock.advanceTime({ minutes: 10 });

    expect((await submitCode(EMAIL, code)).status).toBe(422);
  });

  it('keeps counting wrong guesses across resent codes', async () => {
    for (let codeIndex = 0; codeIndex < 4; codeIndex++) await submitWrongCodes(await requestCode(EMAIL), 5);

    const response = await postCodeRequest(EMAIL);

    expect(response.body).toMatchObject({ status: 429, code: 'too_many_codes' });
  });

  it('refuses a suspended account', async () => {
    await createUser({ email: EMAIL, suspendedAt: clock.getNow() });

    expect((await signInWithCode(EMAIL)).body).toMatchObject({ status: 409, code: 'account_suspended' });
  });

  it('grants exam-prep access when a purchase has the address', async () => {
    await getManager().insert(Purchase, { emailHash: hashEmail(EMAIL) });

    expect((await signInWithCode(EMAIL)).body.profile.examPrepAccess).toBe(true);
  });
});

describe('a code check', () => {
  it('asks for a registration when no account has the address', async () => {
    const response = await checkCode(EMAIL, await requestCode(EMAIL));

    expect([response.status, response.body]).toEqual([200, { isRegistrationRequired: true }]);
  });

  it('asks for no registration when an account has the address', async () => {
    await createUser({ email: EMAIL });

    const response = await checkCode(EMAIL, await requestCode(EMAIL));

    expect(response.body).toEqual({ isRegistrationRequired: false });
  });

  it('answers a known and an unknown address alike without the right code', async () => {
    await createUser({ email: EMAIL });

    const knownResponse = await checkCode(EMAIL, '123456').expect(422);
    const unknownResponse = await checkCode('unknown@example.com', '123456');

    expect(unknownResponse.body).toEqual(knownResponse.body);
  });

  it('leaves the code usable', async () => {
    const code = await requestCode(EMAIL);

    await checkCode(EMAIL, code).expect(200);

    expect((await submitCode(EMAIL, code)).status).toBe(200);
  });

  it('refuses a code that was used', async () => {
    const code = await requestCode(EMAIL);
    await submitCode(EMAIL, code).expect(200);

    expect((await checkCode(EMAIL, code)).status).toBe(422);
  });

  it('shares the limit of five wrong guesses with sign-in', async () => {
    const code = await requestCode(EMAIL);
    await submitWrongCodes(code, 3, checkCode);
    await submitWrongCodes(code, 2);

    const responses = [await checkCode(EMAIL, code), await submitCode(EMAIL, code)];

    expect(responses.map(({ status }) => status)).toEqual([422, 422]);
  });
});
