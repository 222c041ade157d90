import { render, screen } from '@testing-library/react-native';

import { EmptyIllustration } from './empty-illustration';

it('is hidden from screen readers', () => {
  render(<EmptyIllustration name="house" />);

  expect(screen.root).toHaveProp('aria-hidden', true);
});
