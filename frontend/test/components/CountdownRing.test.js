import { render, screen } from '@testing-library/react-native';

import { CountdownRing } from '../../src/components/ui/CountdownRing';

it.each([
  [99, '99sec'],
  [179, '2:59'],
])('shows %d seconds as %s', (remainingSeconds, expectedText) => {
  render(<CountdownRing remainingSeconds={remainingSeconds} totalSeconds={180} />);

  expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
});
