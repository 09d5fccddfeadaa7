import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Toast } from '../../src/components/ui';

it.each([
  { fontScale: 0.85, expectedTop: 68 },
  { fontScale: 1, expectedTop: 68 },
  { fontScale: 2, expectedTop: 112 },
])('stays below the SOS button at font scale $fontScale', ({ fontScale, expectedTop }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<Toast message="Link copied" onDismiss={jest.fn()} />);

  expect(screen.root).toHaveStyle({ top: expectedTop });
});
