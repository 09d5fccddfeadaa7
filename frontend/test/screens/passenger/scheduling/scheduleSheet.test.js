import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { PICKUP } from '../../../support/factories/index';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

function getOptions(wheelLabel) {
  return within(screen.getByLabelText(wheelLabel)).getAllByRole('radio');
}

beforeEach(async () => {
  // Monday, 5:41 pm in Asia/Kolkata.
  jest.setSystemTime(new Date('2027-01-11T12:11:00Z'));
  await renderApp();
  await screen.findByText(PICKUP.label);
  await pressButton('Pickup time: Now');
});

describe('the day and time picker', () => {
  it('opens at the earliest slot in the service’s time zone', () => {
    expect(screen.getByText('Today, 6:20 pm')).toBeOnTheScreen();
  });

  it('lists no hour or minute before the earliest slot', () => {
    expect(getOptions('Hour')[0]).toHaveTextContent('6 pm');
    expect(getOptions('Minute')[0]).toHaveTextContent(':20');
  });

  it('clamps the last day to 14 days ahead', async () => {
    await fireEventAsync.press(getOptions('Day').at(-1));

    expect(screen.getByText('Mon 25 Jan, 5:40 pm')).toBeOnTheScreen();
  });

  it('selects the row at which scrolling ends', async () => {
    const event = { nativeEvent: { contentOffset: { y: 88 } } };

    await fireEventAsync.scroll(screen.getByLabelText('Day'), event);
    await advanceTime(120);

    expect(screen.getByText('Wed 13 Jan, 6:20 pm')).toBeOnTheScreen();
  });

  it('prefers a tap to the scroll that preceded it', async () => {
    const event = { nativeEvent: { contentOffset: { y: 88 } } };
    await fireEventAsync.scroll(screen.getByLabelText('Day'), event);

    await fireEventAsync.press(getOptions('Day')[1]);
    await advanceTime(120);

    expect(screen.getByText('Tomorrow, 6:20 pm')).toBeOnTheScreen();
  });

  it('keeps the weekday of the first ride selected', async () => {
    await pressByRole('switch', 'Repeat weekly');

    expect(screen.getByRole('checkbox', { name: 'Monday', checked: true })).toBeDisabled();
  });

  it('saves nothing on Close', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Pickup time: Now' })).toBeOnTheScreen();
  });

  describe('after Set pickup time', () => {
    beforeEach(() => pressButton('Set pickup time'));

    it('shows the time on Home', () => {
      expect(screen.getByRole('button', { name: 'Pickup time: Today, 6:20 pm' })).toBeOnTheScreen();
    });

    it('clears the time on Ride now', async () => {
      await pressButton(/^Pickup time/);

      await pressButton('Ride now');

      expect(screen.getByRole('button', { name: 'Pickup time: Now' })).toBeOnTheScreen();
    });

    it('clears the time once it has passed', async () => {
      jest.setSystemTime(new Date('2027-01-11T13:00:00Z'));

      await advanceTime(60_000);

      expect(screen.getByRole('button', { name: 'Pickup time: Now' })).toBeOnTheScreen();
    });
  });
});
