import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/ui';
import { advanceTime } from '../support/timers';

const onPress = jest.fn();

describe('Button', () => {
  it('ignores a press 499 ms after it appears', async () => {
    render(<Button label="Accept" onPress={onPress} />);
    await advanceTime(499);

    fireEvent.press(screen.getByRole('button'));

    expect(screen.getByRole('button')).toBeDisabled();
    expect(onPress).not.toHaveBeenCalled();
  });

  it('accepts a press 500 ms after it appears', async () => {
    render(<Button label="Accept" onPress={onPress} />);
    await advanceTime(500);

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is disabled again when its label changes', async () => {
    render(<Button label="Arrived" onPress={onPress} />);
    await advanceTime(500);

    screen.rerender(<Button label="End trip" onPress={onPress} />);

    expect(screen.getByRole('button')).toBeDisabled();
  });

  it('is disabled again when its amount changes', async () => {
    render(<Button label="Book Mini" trailingLabel="₹125" onPress={onPress} />);
    await advanceTime(500);

    screen.rerender(<Button label="Book Mini" trailingLabel="₹155" onPress={onPress} />);

    expect(screen.getByRole('button')).toBeDisabled();
  });

  it('accepts an emergency press immediately', () => {
    render(<Button isEmergency label="SOS" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
