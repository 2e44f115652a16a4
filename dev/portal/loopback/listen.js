import { once } from 'node:events';
import { HOST } from '../../addresses';

/** Starts a server, and gives a `close` that does not wait for its clients. */
export async function listen(server, port) {
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    host: `${HOST}:${server.address().port}`,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
