import { resolve } from 'node:path';
import express from 'express';
import Metro from 'metro';
import { startHttpServer } from '../backend/ports.js';
import { createPreviewMetroConfig } from './metro-config.js';

const HOST = '127.0.0.1';
const BUNDLE_PATH =
  '/dev/browser/index.bundle?platform=web&dev=true&minify=false';
const STATIC_DIRECTORIES = {
  '/': 'dev/browser/public',
  '/canvaskit': 'node_modules/canvaskit-wasm/bin/full',
  '/fonts': 'node_modules/@fontsource-variable/inter/files',
  '/pdfjs': 'node_modules/pdfjs-dist',
};

/**
 * Serves the browser preview, its `backendAddresses` and the sample set.
 * Resolves once the first bundle is built. Port 0 selects a free port.
 */
export async function startPreviewServer({
  port,
  backendAddresses,
  sampleSetBytes,
}) {
  const metro = await Metro.createConnectMiddleware(
    createPreviewMetroConfig(resolve('.')),
  );
  const app = express();
  for (const [route, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(route, express.static(resolve(directory)));
  }
  app.get('/backend-addresses.json', (request, response) =>
    response.json(backendAddresses),
  );
  app.get('/sample-set.pdf', (request, response) =>
    response.type('pdf').send(Buffer.from(sampleSetBytes)),
  );
  app.get('/app.js', (request, response) => response.redirect(BUNDLE_PATH));
  app.use(metro.middleware);

  const server = await startHttpServer({
    host: HOST,
    port,
    handleRequest: app,
  });
  const url = `http://${HOST}:${server.port}`;
  const bundleResponse = await fetch(`${url}/app.js`);
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok)
    console.error(`The preview bundle failed: ${bundleText}`);
  return {
    url,
    async stopServer() {
      await server.stopServer();
      await metro.end();
    },
  };
}
