import express from 'express';
import { createFileKey } from '../../functions/shared/file-key.js';

const FILE_ROUTE = '/:checkSetId/:uploaderId/:hash';

/** Returns an Express app that serves a MediaStore `storage` to the browser preview and to dev devices. */
export function createMediaApp(storage) {
  const app = express();
  app.use((request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': 'GET, PUT',
      'Access-Control-Allow-Headers': 'Content-Type',
      'Cache-Control': 'no-store',
    });
    next();
  });
  app.use(express.json({ limit: '1mb' }));
  app.get(FILE_ROUTE, async ({ params }, response) => {
    response.json(await storage.countParts(createFileKey(params)));
  });
  app
    .route(`${FILE_ROUTE}/:partName`)
    .get(async ({ params }, response) => {
      response.json(
        await storage.readPart(createFileKey(params), params.partName),
      );
    })
    .put(async ({ params, body }, response) => {
      await storage.writePart(createFileKey(params), params.partName, body);
      response.json(null);
    });
  return app;
}
