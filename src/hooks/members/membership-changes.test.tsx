import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OwnMembership } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAttentionItems } from '@/hooks/attention/use-attention-items';
import { useChecklist } from '@/hooks/library/use-checklist';

import { buildMembership } from '../../../test/factories/account';
import { renderWithAccount } from '../../../test/render-with-account';
import type { StubApi } from '../../../test/stub-api';
import { useAccessChangeRefresh } from './use-access-change-refresh';
import { useLostWorkspaceCleanup } from './use-lost-workspace-cleanup';
import { useMemberships } from './use-memberships';
import { useSelectedMembership, useSelectionSync } from './use-selected-membership';

const FIRST_MEMBERSHIP = buildMembership();
const SECOND_MEMBERSHIP = buildMembership({ workspaceId: 'workspace-2' });
const ATTENTION_ITEM = { kind: 'checklist', workspaceId: 'workspace-1', refId: 'item-1' };
const ROUTES = {
  'GET /attention-items': { body: { items: [ATTENTION_ITEM] } },
  'GET /workspaces/workspace-1/checklist': { body: { items: [] } },
};

function WorkspaceStatus() {
  useLostWorkspaceCleanup();
  useAccessChangeRefresh();
  useSelectionSync();
  useChecklist();
  const memberships = useMemberships();
  const attention = useAttentionItems();
  const selectedId = useSelectedMembership()?.workspaceId ?? 'none';
  return (
    <>
      <Text>{`${selectedId} of ${memberships.data?.items.length ?? 0}`}</Text>
      <Text>{`attention: ${attention.data?.items.length ?? (attention.error ? 'failed' : 'loading')}`}</Text>
      <Button label="Refresh memberships" onPress={() => void memberships.refetch()} />
    </>
  );
}

async function renderWithOneMembership(): Promise<StubApi> {
  const { api } = await renderWithAccount(<WorkspaceStatus />, { memberships: [FIRST_MEMBERSHIP], routes: ROUTES });
  await screen.findByText('attention: 1');
  return api;
}

function changeMemberships(api: StubApi, items: OwnMembership[]) {
  api.routes['GET /memberships'] = { body: { items } };
  fireEvent.press(screen.getByRole('button', { name: 'Refresh memberships' }));
}

async function listWorkspaceKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('workspace-1'));
}

describe('a change of memberships while the app is open', () => {
  it('keeps the only facility selected when a second one is added', async () => {
    const api = await renderWithOneMembership();

    changeMemberships(api, [SECOND_MEMBERSHIP, FIRST_MEMBERSHIP]);

    expect(await screen.findByText('workspace-1 of 2')).toBeOnTheScreen();
  });

  it('refreshes the other queries', async () => {
    const api = await renderWithOneMembership();
    const items = [ATTENTION_ITEM, { ...ATTENTION_ITEM, workspaceId: 'workspace-2' }];
    api.routes['GET /attention-items'] = { body: { items } };

    changeMemberships(api, [FIRST_MEMBERSHIP, SECOND_MEMBERSHIP]);

    expect(await screen.findByText('attention: 2')).toBeOnTheScreen();
  });

  it.each([
    ['ends', []],
    ['becomes a staff membership', [buildMembership({ role: 'staff' })]],
  ])("erases a workspace's stored queries when the membership %s", async (_name, memberships) => {
    const api = await renderWithOneMembership();
    await waitFor(async () => expect(await listWorkspaceKeys()).toHaveLength(1));

    changeMemberships(api, memberships);

    await waitFor(async () => expect(await listWorkspaceKeys()).toEqual([]));
  });
});

it('gives the attention list the failure of the memberships query, not an empty list', async () => {
  await renderWithAccount(<WorkspaceStatus />, { routes: { ...ROUTES, 'GET /memberships': { status: 429 } } });

  expect(await screen.findByText('attention: failed')).toBeOnTheScreen();
});
