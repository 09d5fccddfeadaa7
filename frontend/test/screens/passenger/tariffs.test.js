import { screen } from '@testing-library/react-native';

import {
  buildQuote,
  buildQuoteOption,
  createBookingServer,
  openRideOptions,
} from '../../support/booking';
import { buildAssignedRide, buildCompletedRide, buildTime } from '../../support/factories/index';
import { ALL_CHARGES, NIGHT_RIDE_FARE } from '../../support/factories/tariffs';
import { ErrorReply } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

async function renderQuote(quoteReply) {
  const server = createBookingServer();
  server.setReply('POST /quotes', quoteReply);
  await renderApp({ server });
  await openRideOptions();
}

async function renderArrival(overrides) {
  await renderApp({ ride: buildAssignedRide({ status: 'arrived', ...overrides }) });
  await screen.findByText('Lakshmi has arrived');
}

function renderWaiting() {
  return renderArrival({
    freeWaitingUntil: buildTime(10),
    waitingPerMin: 2,
    waitingIntervalMin: 1,
  });
}

describe('the charges of a quote', () => {
  it('lists each charge of the selected option', async () => {
    await renderQuote(buildQuote({ options: [buildQuoteOption(ALL_CHARGES)] }));

    expect(
      await screen.findByText(
        'Includes ₹42 night surcharge (50%) · 2 km in base fare · 5 min free waiting, then ₹10 per 15 min',
      ),
    ).toBeOnTheScreen();
  });

  it('lists no charge that is turned off', async () => {
    await renderQuote(buildQuote());

    await screen.findByText('Never more than ₹150');
    expect(screen.queryByText(/surcharge|base fare|waiting/)).not.toBeOnTheScreen();
  });
});

describe('a pickup outside the service area', () => {
  beforeEach(() => renderQuote(new ErrorReply(422, 'outside_service_area')));

  it('is reported as not served', async () => {
    expect(await screen.findByText('Vahini doesn’t serve here yet')).toBeOnTheScreen();
  });

  it('can be replaced in the place search', async () => {
    await pressButton('Choose another pickup');

    expect(await screen.findByLabelText('Pickup')).toBeOnTheScreen();
  });
});

describe('the waiting charge', () => {
  it('shows when the free waiting ends', async () => {
    await renderWaiting();

    expect(screen.getByText(/^Free waiting until .+, then ₹2\/min$/)).toBeOnTheScreen();
  });

  it('shows that the free waiting has ended', async () => {
    await renderWaiting();

    await advanceTime(11_000);

    expect(screen.getByText('Waiting now costs ₹2/min')).toBeOnTheScreen();
  });

  it('is absent when waiting is not charged', async () => {
    await renderArrival();

    expect(screen.queryByText(/waiting/)).not.toBeOnTheScreen();
  });
});

describe('the receipt', () => {
  it.each(['Vahini Mobility Pvt Ltd', '29ABCDE1234F1Z5', '₹6.90', '1042'])(
    'shows the tax detail "%s"',
    async (expectedText) => {
      await renderApp({ ride: buildCompletedRide(NIGHT_RIDE_FARE) });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
