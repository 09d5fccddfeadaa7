import { queryClient } from '../api/queryClient';
import { subscribeToEvent, subscribeToSocketStatus } from './socket';

/** @type {import('../api/apiTypes').components['schemas']['Topic'][]} */
const TOPICS = [
  'account',
  'driver',
  'fees',
  'notices',
  'scheduling',
  'tickets',
  'operations',
  'safety',
];

function refetchTopic(topic) {
  queryClient.invalidateQueries({ queryKey: [topic] });
}

/**
 * Refetches the queries whose key starts with the topic of a `data.changed` event. A new connection
 * refetches every topic, because missed events are not replayed. Returns the unsubscribe function.
 */
export function subscribeToDataChanges() {
  const unsubscribeFunctions = [
    subscribeToEvent('data.changed', ({ topic }) => refetchTopic(topic)),
    subscribeToSocketStatus((status) => status === 'open' && TOPICS.forEach(refetchTopic)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
