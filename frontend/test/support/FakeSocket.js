import { findSocketEventViolations, findSocketMessageViolations } from '../contract/apiContract';
import { recordViolations } from '../contract/recordedViolations';

const ABNORMAL_CLOSE_CODE = 1006;

/** The part of WebSocket that the app uses, with methods that simulate the server side. */
export class FakeSocket {
  isOpen = false;
  answersHeartbeats = true;
  sentMessages = [];

  constructor({ url, token, isAccepted }) {
    this.url = url;
    this.token = token;
    Promise.resolve().then(() => (isAccepted ? this.open() : this.close(ABNORMAL_CLOSE_CODE)));
  }

  open() {
    this.isOpen = true;
    this.onopen?.();
  }

  close(code, reason) {
    this.isOpen = false;
    this.onclose?.({ code, reason });
  }

  send(data) {
    const message = JSON.parse(data);
    this.sentMessages.push(message);
    recordViolations(findSocketMessageViolations(message));
    if (message.type === 'heartbeat' && this.answersHeartbeats) {
      this.receive({ type: 'heartbeat', serverTime: new Date().toISOString() });
    }
  }

  receive(event) {
    recordViolations(findSocketEventViolations(event));
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
