import { onlineManager } from '@tanstack/react-query';

import { startStubApi } from '@test/stub-api';

import { checkServerReachability, createApiClient } from './api-client';
import { getApiFailure } from './api-failure';
import { getProfile } from './generated/sdk.gen';

async function requestProfile(apiUrl: string) {
  const credentials = { token: 'token-1', onUnauthenticated: jest.fn(), onForbidden: jest.fn() };
  const failure = await getProfile({ client: createApiClient(apiUrl, credentials) }).then(() => null, getApiFailure);
  return { failure, ...credentials };
}

beforeEach(() => onlineManager.setOnline(true));

it('sends the token as a bearer header', async () => {
  const api = await startStubApi({ 'GET /profile': {} });

  await requestProfile(api.url);

  expect(api.requests[0]?.token).toBe('token-1');
});

it('ends the session on a 401', async () => {
  const api = await startStubApi({ 'GET /profile': { status: 401 } });

  expect((await requestProfile(api.url)).onUnauthenticated).toHaveBeenCalledTimes(1);
});

it('asks for a refresh of access on a 403', async () => {
  const api = await startStubApi({ 'GET /profile': { status: 403 } });

  expect((await requestProfile(api.url)).onForbidden).toHaveBeenCalledTimes(1);
});

it('returns the field errors of a 422', async () => {
  const fieldErrors = [{ field: 'displayName', code: 'too_large' }];
  const api = await startStubApi({ 'GET /profile': { status: 422, body: { code: 'validation_failed', fieldErrors } } });

  expect((await requestProfile(api.url)).failure).toEqual({ code: 'validation_failed', status: 422, fieldErrors });
});

it('goes offline when the server is unreachable', async () => {
  const api = await startStubApi({});
  api.state.isReachable = false;

  await requestProfile(api.url);

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes online when the health check answers', async () => {
  const api = await startStubApi({ 'GET /health': {} });
  onlineManager.setOnline(false);

  await checkServerReachability(api.url);

  expect(onlineManager.isOnline()).toBe(true);
});
