/** A socket that never connects. A test delivers an event by calling `onmessage` on the last instance. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor() {
    FakeWebSocket.instances.push(this);
  }
}
