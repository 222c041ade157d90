import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

import { renderWithAccount } from '../../../test/render-with-account';
import { ErrorBoundary } from './error-boundary';

const RENDER_ERROR = new Error('Render failed');

async function renderFailingChild() {
  const child = { shouldThrow: true };
  const onError = jest.fn();
  function Child() {
    if (child.shouldThrow) throw RENDER_ERROR;
    return <Text>Content</Text>;
  }
  await renderWithAccount(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { child, onError };
}

describe('ErrorBoundary', () => {
  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  it('reports a render error and shows the fallback', async () => {
    const { onError } = await renderFailingChild();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
  });

  it('renders its children again on retry', async () => {
    const { child } = await renderFailingChild();
    child.shouldThrow = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
