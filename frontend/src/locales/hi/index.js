import auth from './auth.json';
import booking from './booking.json';
import cancellation from './cancellation.json';
import chat from './chat.json';
import common from './common.json';
import destination from './destination.json';
import driver from './driver.json';
import earnings from './earnings.json';
import errors from './errors.json';
import history from './history.json';
import inbox from './inbox.json';
import incidents from './incidents.json';
import notifications from './notifications.json';
import offline from './offline.json';
import onboarding from './onboarding.json';
import operations from './operations.json';
import payment from './payment.json';
import profile from './profile.json';
import ride from './ride.json';
import safety from './safety.json';
import sharing from './sharing.json';
import support from './support.json';

export const hi = {
  auth,
  booking,
  cancellation,
  chat,
  common,
  destination,
  driver,
  earnings,
  errors,
  history,
  inbox,
  incidents,
  notifications,
  offline,
  onboarding,
  operations,
  payment,
  profile,
  ride,
  safety,
  sharing,
  support,
};
