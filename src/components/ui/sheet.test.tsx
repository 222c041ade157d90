import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithAccount } from '@test/render-with-account';
import { useState } from 'react';

import { Sheet } from './sheet';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} title="Example" onClose={() => setIsOpen(false)}>
      {null}
    </Sheet>
  );
}

function closeSheet() {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
}

it('hides the screen from TalkBack only while a sheet is open', async () => {
  await renderWithAccount(<SheetExample />);
  expect(screen.queryByTestId('account-screen')).toBeNull();

  closeSheet();

  expect(screen.getByTestId('account-screen')).toBeOnTheScreen();
});

it('dismisses the modal when the sheet unmounts', async () => {
  await renderWithAccount(<SheetExample />);
  const dismiss = jest.spyOn(screen.UNSAFE_getByType(BottomSheetModal).instance as BottomSheetModal, 'dismiss');

  closeSheet();

  expect(dismiss).toHaveBeenCalledTimes(1);
});
