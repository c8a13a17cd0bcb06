import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts an HTTP server and returns `{ port, stopServer }`. Port 0 selects a free port. */
export async function startHttpServer({ host, port, handleRequest }) {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening').catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Is "npm run dev" already running?`)
      : error;
  });
  return {
    port: server.address().port,
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Returns `portsByName` with each 0 replaced by a distinct free port. Rejects if another port is in use. */
export async function resolvePorts(host, portsByName) {
  const servers = [];
  const resolvedPorts = {};
  try {
    for (const [name, port] of Object.entries(portsByName)) {
      const server = await startHttpServer({ host, port });
      servers.push(server);
      resolvedPorts[name] = server.port;
    }
    return resolvedPorts;
  } finally {
    await Promise.all(servers.map(server => server.stopServer()));
  }
}
