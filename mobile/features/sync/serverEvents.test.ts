import { FakeWebSocket } from '@/test/FakeWebSocket';

import { subscribeToServerEvents } from './serverEvents';

test('a socket that connects after it was unsubscribed is closed again', () => {
  const unsubscribe = subscribeToServerEvents('http://lamella.test/events', 'token', jest.fn());
  const socket = FakeWebSocket.instances.at(-1)!;
  unsubscribe();
  socket.isClosed = false;
  socket.acceptConnection();
  expect(socket).toMatchObject({ isClosed: true, sentMessages: [] });
});
