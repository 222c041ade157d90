import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { startStubApi } from '@test/stub-api';

import { checkServerReachability, createApiClient, REQUEST_TIMEOUT_MS } from './api-client';
import { getApiFailure } from './api-failure';
import { getProfile } from './generated/sdk.gen';

async function requestProfile(apiUrl: string) {
  const credentials = { token: 'token-1', onUnauthenticated: jest.fn(), onForbidden: jest.fn() };
  const failure = await getProfile({ client: createApiClient(apiUrl, credentials) }).then(() => null, getApiFailure);
  return { failure, ...credentials };
}

beforeEach(() => onlineManager.setOnline(true));
afterEach(() => jest.restoreAllMocks());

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

it('reports a network error at the deadline as a timeout, which is how Android signals one', async () => {
  const api = await startStubApi({ 'GET /health': {} });
  function rejectAtDeadline(config: InternalAxiosRequestConfig) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + REQUEST_TIMEOUT_MS);
    return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }

  const failure = await getProfile({ client: createApiClient(api.url), adapter: rejectAtDeadline }).catch(
    getApiFailure,
  );

  expect(failure).toMatchObject({ code: 'timeout' });
  expect(onlineManager.isOnline()).toBe(true);
  await waitFor(() => expect(api.requests).toMatchObject([{ route: 'GET /health' }]));
});

it('goes online when the health check answers', async () => {
  const api = await startStubApi({ 'GET /health': {} });
  onlineManager.setOnline(false);

  await checkServerReachability(api.url);

  expect(onlineManager.isOnline()).toBe(true);
});
