/** Connects to nothing. A test plays the server through `FakeWebSocket.instances`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  acceptConnection() {
    this.onopen?.();
  }

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
