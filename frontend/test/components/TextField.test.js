import { render, screen } from '@testing-library/react-native';

import { TextField } from '../../src/components/ui';

describe('the font of a text field', () => {
  it.each([
    [{ value: 'Priya' }, 'Inter_500Medium'],
    [{ value: 'प्रिया' }, 'NotoSansDevanagari_400Regular'],
    [{ value: 'ಪ್ರಿಯಾ', multiline: true }, 'NotoSansKannada_400Regular'],
    [{ value: '', placeholder: 'ಹೆಸರು' }, 'NotoSansKannada_400Regular'],
    [{ value: 'Priya', placeholder: 'ಹೆಸರು' }, 'Inter_500Medium'],
  ])('with %j is %s', (props, fontFamily) => {
    render(<TextField label="Name" {...props} />);

    expect(screen.getByLabelText('Name')).toHaveStyle({ fontFamily });
  });
});
