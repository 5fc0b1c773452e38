import { AwsClient } from 'aws4fetch';
import type { FileStore } from './fileStore';

export interface S3Settings {
  /** The address of the bucket, path-style or virtual-hosted, without a trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const REQUEST_TIMEOUT_MS = 30_000;

export function createS3FileStore({ bucketUrl, ...credentials }: S3Settings): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function sendRequest(path: string, init: RequestInit, allowedErrorStatus?: number): Promise<Response> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${bucketUrl}/${path}`, { ...init, signal });
    if (!response.ok && response.status !== allowedErrorStatus) {
      throw new Error(`S3 ${init.method} ${path} failed with status ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  return {
    async put(path, bytes, contentType) {
      await sendRequest(path, { method: 'PUT', body: new Uint8Array(bytes), headers: { 'Content-Type': contentType } });
    },
    async get(path) {
      const response = await sendRequest(path, { method: 'GET' }, 404);
      const bytes = Buffer.from(await response.arrayBuffer());
      return response.ok ? bytes : null;
    },
    async remove(path) {
      await sendRequest(path, { method: 'DELETE' }, 404);
    },
  };
}
