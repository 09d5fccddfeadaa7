import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import openApi from '../../../backend/openapi.json';
import { resources } from '../../src/locales';
import { listKeys } from '../support/locales';

const SOURCE_DIRECTORY = path.join(process.cwd(), 'src');
const NAMESPACES = Object.keys(resources.en.translation).join('|');
// A string or a template that starts with a namespace, wherever it is: lookup tables also contain keys.
const REFERENCE_PATTERN = new RegExp(`['"\`]((?:${NAMESPACES})\\.(?:[\\w.]|\\$\\{[^}]+})+)`, 'g');
const COMMENT_PATTERN = /\/\*[^]*?\*\/|^\s*\/\/.*/gm;
const SOCKET_EVENT_TYPES = ['ride.update', 'driver.ping'];

/** Returns the keys that the source names, with `*` for each computed segment. */
function listKeyReferences() {
  const references = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .map((source) => source.replace(COMMENT_PATTERN, ''))
    .flatMap((source) => Array.from(source.matchAll(REFERENCE_PATTERN), (match) => match[1]))
    .map((reference) => reference.replace(/\$\{[^}]+}/g, '*'));
  return [...new Set(references)].filter((reference) => !SOCKET_EVENT_TYPES.includes(reference));
}

// i18next appends a plural form or a context to a key after an underscore.
function buildKeyPattern(reference) {
  return new RegExp(`^${reference.replaceAll('.', '\\.').replaceAll('*', '[\\w.]+')}(_\\w+)?$`);
}

const keys = listKeys('en');

function listMissingKeys(references) {
  return references.filter((reference) => {
    const pattern = buildKeyPattern(reference);
    return !keys.some((key) => pattern.test(key));
  });
}

describe('the keys in the source', () => {
  it('are found by the scan, computed or not', () => {
    expect(listKeyReferences()).toEqual(
      expect.arrayContaining(['common.retry', 'common.rideType.*']),
    );
  });

  it('all have a text', () => {
    expect(listMissingKeys(listKeyReferences())).toEqual([]);
  });

  it('reference every text', () => {
    const patterns = listKeyReferences().map(buildKeyPattern);

    expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
  });
});

describe('a key that is computed from an enum of the API', () => {
  it.each([
    ['chat.presets.*', 'ChatPreset'],
    ['common.paymentMethod.*', 'PaymentMethod'],
    ['common.rideType.*', 'RideType'],
    ['common.vehicleColour.*', 'VehicleColour'],
    ['driver.verification.*.title', 'Verification'],
    ['earnings.kind.*', 'EarningKind'],
    ['history.detail.cancelledBy.*', 'CancelledBy'],
    ['history.fee.status.*', 'FeeStatus'],
    ['history.operations.cause.*', 'CancelCause'],
    ['inbox.document.*', 'ExpiringDocument'],
    ['inbox.notice.*.title', 'NoticeKind'],
    ['inbox.notice.*.message', 'NoticeKind'],
    ['incidents.contactAlert.*', 'ContactAlertStatus'],
    ['incidents.location.source.*', 'LocationSource'],
    ['incidents.type.*', 'IncidentType'],
    ['onboarding.parts.*.name', 'DocumentPart'],
    ['review.documents.*', 'DocumentPart'],
    ['operations.refunds.reason.*', 'RefundReason'],
    ['operations.role.*', 'Role'],
    ['operations.status.*', 'ReportStatus'],
    ['operations.status.*', 'UserStatus'],
    ['operations.status.*', 'Verification'],
    ['payment.fee.kind.*', 'FeeKind'],
    ['payment.fee.status.*', 'FeeStatus'],
    ['profile.deletion.blocker.*', 'DeletionBlocker'],
    ['ride.fare.*', 'FareLineKind'],
    ['ride.payment.status.*', 'PaymentStatus'],
    ['safety.sos.contactStatus.*', 'ContactAlertStatus'],
    ['support.category.*', 'TicketCategory'],
    ['support.report.reason.*', 'ReportReason'],
  ])('%s has a text for every %s', (reference, enumName) => {
    const values = openApi.components.schemas[enumName].enum;

    expect(listMissingKeys(values.map((value) => reference.replace('*', value)))).toEqual([]);
  });
});
