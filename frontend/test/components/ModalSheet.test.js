import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';

import { Button, ModalSheet } from '../../src/components/ui';

describe('ModalSheet', () => {
  it('keeps its footer outside the scrolling content', () => {
    render(
      <ModalSheet isVisible title="Cancel this ride?" footer={<Button label="Keep ride" />} />,
    );

    expect(screen.getByText('Keep ride')).toBeOnTheScreen();
    expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText('Keep ride')).toBeNull();
  });

  it('closes with Android’s back button', () => {
    const onClose = jest.fn();
    render(<ModalSheet isVisible title="Cancel this ride?" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
