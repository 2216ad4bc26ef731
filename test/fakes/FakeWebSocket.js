/** A WebSocket whose server side the test plays. `FakeWebSocket.instances` lists every one opened. */
export class FakeWebSocket {
  static instances = [];

  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }
}
