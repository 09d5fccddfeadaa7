import { enqueuePing, flushPingQueue } from '../../../src/services/tracking/pingQueue';
import { installFakeDevice } from '../../support/fakeDevice';
import { createFakeServer, failConnection } from '../../support/fakeServer';

const ROUTE = 'POST /driver/pings';
const OUTAGE_START_MS = Date.parse('2026-01-05T04:00:00Z');

/** Queues one hour of pings, 5 s apart. */
async function queueOutagePings() {
  const server = createFakeServer();
  installFakeDevice(server);
  const pings = Array.from({ length: 720 }, (_, index) => ({
    lat: 12.97,
    lng: 77.64,
    at: new Date(OUTAGE_START_MS + index * 5000).toISOString(),
  }));
  await Promise.all(pings.map(enqueuePing));
  return server;
}

function listBatches(server) {
  return server.getRequests(ROUTE).map(({ body }) => [body[0].at, body.length]);
}

describe('the ping queue after an outage of one hour', () => {
  it('posts every ping in batches, oldest first', async () => {
    const server = await queueOutagePings();

    await flushPingQueue();

    expect(listBatches(server)).toEqual([
      ['2026-01-05T04:00:00.000Z', 500],
      ['2026-01-05T04:41:40.000Z', 220],
    ]);
  });

  it('resumes with the batch that failed', async () => {
    const server = await queueOutagePings();
    server.setReply(
      ROUTE,
      jest.fn().mockReturnValueOnce(null).mockImplementationOnce(failConnection),
    );
    await expect(flushPingQueue()).rejects.toMatchObject({ code: 'network_error' });

    await flushPingQueue();

    expect(listBatches(server).slice(2)).toEqual([['2026-01-05T04:41:40.000Z', 220]]);
  });
});
