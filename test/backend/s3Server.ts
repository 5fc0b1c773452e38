import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import type { FileStore } from '@lichthof/functions/services/fileStore';
import { listenOnLoopback, LOOPBACK_HOST } from './loopbackServer';

/** Serves `fileStore` through S3's PUT and GET requests until the test ends, and returns the bucket's URL. It checks no signature. */
export async function startS3Server(fileStore: FileStore) {
  const app = express().use(async (request, response) => {
    const filePath = request.path.slice(1);
    if (request.method === 'PUT') {
      await fileStore.put(filePath, await buffer(request), request.get('Content-Type') ?? '');
      return response.end();
    }
    const bytes = await fileStore.get(filePath);
    return bytes ? response.send(bytes) : response.sendStatus(404);
  });
  return `http://${LOOPBACK_HOST}:${await listenOnLoopback(createServer(app))}`;
}
