import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { DRAFTS } from '@/stores/drafts';
import { EDIT_QUEUE } from '@/stores/edit-queue';
import { OUTBOX } from '@/stores/outbox';

import { writeAccountState } from '../../../test/account-state';
import { buildProfile } from '../../../test/factories/account';
import { buildChecklistEdit } from '../../../test/factories/edit-queue';
import { renderWithAccount } from '../../../test/render-with-account';
import { SignOutSheet } from './sign-out-sheet';

const ACCOUNT_ID = buildProfile().id;

function renderSheet() {
  return renderWithAccount(<SignOutSheet scope="here" onClose={jest.fn()} />);
}

describe('SignOutSheet', () => {
  it('shows no warning when everything is sent', async () => {
    await renderSheet();

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
    expect(screen.queryByText(/will be lost/)).toBeNull();
  });

  it('warns about queued edits', async () => {
    await writeAccountState(ACCOUNT_ID, EDIT_QUEUE, { edits: ['first', 'second'].map((id) => buildChecklistEdit(id)) });

    await renderSheet();

    expect(screen.getByText("2 changes haven't synced yet and will be lost.")).toBeOnTheScreen();
  });

  it('warns about unsent messages and drafts', async () => {
    await writeAccountState(ACCOUNT_ID, OUTBOX, { messages: [{ id: 'message-1', threadId: 'thread-1', text: 'Hi' }] });
    await writeAccountState(ACCOUNT_ID, DRAFTS, { texts: { 'network-post': 'We offer', 'thread/thread-1': ' ' } });

    await renderSheet();

    expect(screen.getByText('2 drafts or unsent messages will be lost.')).toBeOnTheScreen();
  });

  it('erases the queued edits on confirmation', async () => {
    await writeAccountState(ACCOUNT_ID, EDIT_QUEUE, { edits: [buildChecklistEdit('first')] });
    await renderSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    await screen.findByTestId('signed-out');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
