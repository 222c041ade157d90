import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getOperator } from '@/api/generated/sdk.gen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useEnqueueEdit, useQueuedEditCount } from '@/hooks/common/use-edit-queue';
import { useEditQueueSync } from '@/hooks/common/use-edit-queue-sync';
import { useMemberships } from '@/hooks/members/use-memberships';

import { buildMembership, buildProfile } from '../../test/factories/account';
import { buildChecklistEdit } from '../../test/factories/edit-queue';
import { renderWithAccount } from '../../test/render-with-account';
import type { StubApi, StubResponse, StubRoutes } from '../../test/stub-api';
import { useAccount, useSession } from './session-provider';

const EDIT_ROUTE = 'POST /workspaces/workspace-1/checklist/item-1/edits';

function AccountStatus({ onSlowResponse }: { onSlowResponse?: () => void }) {
  useEditQueueSync();
  const { client, initialProfile } = useAccount();
  const enqueueEdit = useEnqueueEdit();
  const editCount = useQueuedEditCount();
  const facilityCount = useMemberships().data?.items.length ?? 'unknown';
  const { payload, label } = buildChecklistEdit('first', 'item-1');
  return (
    <>
      <Text>{`${initialProfile.id}, facilities: ${facilityCount}, edits: ${editCount}`}</Text>
      <Button label="Tick" onPress={() => enqueueEdit('checklist', payload, label)} />
      <Button label="Send slow request" onPress={() => void getOperator({ client }).catch(onSlowResponse)} />
    </>
  );
}

function SignInButtons() {
  const { startSession } = useSession();
  return ['a', 'b'].map((id) => (
    <Button
      key={id}
      label={`Sign in as ${id}`}
      onPress={() => void startSession({ token: `new-token-of-${id}`, profile: buildProfile({ id }) })}
    />
  ));
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function listEditTokens({ requests }: StubApi) {
  return requests.filter(({ route }) => route === EDIT_ROUTE).map(({ token }) => token);
}

/** The server refuses edits with the first token of account `a`, and only that account has a facility. */
async function renderAccountA(routes: StubRoutes = {}, onSlowResponse?: () => void) {
  const result = await renderWithAccount(<AccountStatus onSlowResponse={onSlowResponse} />, {
    profile: buildProfile({ id: 'a' }),
    guestElement: <SignInButtons />,
    routes: {
      'GET /memberships': ({ token }) => ({ body: { items: token?.endsWith('-a') ? [buildMembership()] : [] } }),
      [EDIT_ROUTE]: ({ token }) => ({ status: token === 'token-of-a' ? 401 : 200 }),
      ...routes,
    },
  });
  await screen.findByText('a, facilities: 1, edits: 0');
  return result;
}

async function tickOfflineAndReconnect() {
  act(() => onlineManager.setOnline(false));
  pressButton('Tick');
  act(() => onlineManager.setOnline(true));
  await screen.findByTestId('signed-out');
}

describe('after a 401 on an offline tick', () => {
  it('sends the tick when the same account signs in again', async () => {
    const { api } = await renderAccountA();
    await tickOfflineAndReconnect();

    pressButton('Sign in as a');

    await screen.findByText('a, facilities: 1, edits: 0');
    expect(listEditTokens(api)).toEqual(['token-of-a', 'new-token-of-a']);
  });

  it("neither sends nor shows the first account's data for another account", async () => {
    const { api } = await renderAccountA();
    await tickOfflineAndReconnect();
    // Without a response, any facility that shows would come from the phone.
    api.routes['GET /memberships'] = () => new Promise(() => undefined);

    pressButton('Sign in as b');

    await waitFor(() => expect(api.requests.at(-1)).toMatchObject({ token: 'new-token-of-b' }));
    expect(screen.getByText('b, facilities: unknown, edits: 0')).toBeOnTheScreen();
    expect(listEditTokens(api)).toEqual(['token-of-a']);
  });

  it('keeps the other account signed in when a late 401 for the first arrives', async () => {
    const slowResponders: ((response: StubResponse) => void)[] = [];
    const onSlowResponse = jest.fn();
    const { device } = await renderAccountA(
      { 'GET /operator': () => new Promise((resolve) => slowResponders.push(resolve)) },
      onSlowResponse,
    );
    pressButton('Send slow request');
    await waitFor(() => expect(slowResponders).toHaveLength(1));
    await tickOfflineAndReconnect();
    pressButton('Sign in as b');
    await screen.findByText('b, facilities: 0, edits: 0');

    slowResponders[0]?.({ status: 401 });

    await waitFor(() => expect(onSlowResponse).toHaveBeenCalled());
    expect(screen.getByText('b, facilities: 0, edits: 0')).toBeOnTheScreen();
    expect(device.state.token).toBe('new-token-of-b');
  });
});
