import { buildPage, buildTime } from '../../../test/support/factories/index';
import { buildListStates } from '../samples';
import { pressControl, typeText, waitForText } from '../steps';
import { SERVER_ERROR } from '../stubServer';
import { buildConsoleState, OPERATOR } from './operationsSamples';

const OPEN_LIST = [pressControl('Manage'), pressControl('Places')];
const OPEN_PIN = [pressControl('Add a place')];
const OPEN_NAME = [...OPEN_PIN, pressControl('Use this spot')];

function buildPlaces() {
  return [
    ['Zinnia Heights Gate 2', 'Koramangala'],
    ['Sri Sharada Vidya Mandira English Medium Higher Primary School', 'Rajarajeshwari Nagar'],
    ['ಶಾಂತಿ ಮಹಿಳಾ ವಸತಿ ನಿಲಯ', 'Jayanagar'],
  ].map(([name, area], index) => ({
    id: `place-${index}`,
    name,
    area,
    lat: 12.9385,
    lng: 77.6305,
    addedAt: buildTime(-600 - index * 86_400),
  }));
}

function buildPlacesState(steps) {
  const replies = { 'GET /ops/places': buildPage(buildPlaces()), 'POST /ops/places': SERVER_ERROR };
  return buildConsoleState(replies, [...OPEN_LIST, ...steps]);
}

export const PLACE_STATES = {
  ...buildListStates('operations-places', {
    user: OPERATOR,
    steps: OPEN_LIST,
    route: 'GET /ops/places',
    buildItems: buildPlaces,
  }),
  'operations-places-remove': () => buildPlacesState([pressControl('Remove Zinnia')]),
  'operations-places-pin': () =>
    buildPlacesState([...OPEN_PIN, waitForText('Where is the place?')]),
  'operations-places-search': () => buildPlacesState([...OPEN_PIN, pressControl('Search')]),
  'operations-places-name': () => buildPlacesState(OPEN_NAME),
  'operations-places-save-failed': () =>
    buildPlacesState([
      ...OPEN_NAME,
      typeText('Place name', 'Lakeview Apartments'),
      pressControl('Save place'),
    ]),
};
