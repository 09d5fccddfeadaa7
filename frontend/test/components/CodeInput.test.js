import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from '../../src/components/ui';

it.each([
  ['pasted text', 'Code: 48 21', '4821'],
  ['Devanagari digits', '४८२१', '4821'],
  ['too many digits', '482199', '4821'],
])('reduces %s to the code', (_description, text, expected) => {
  const onChangeText = jest.fn();
  render(<CodeInput label="Ride code" length={4} value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Ride code'), text);

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
