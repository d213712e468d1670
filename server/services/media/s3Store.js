import { createReadStream } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import { AwsV4Signer } from 'aws4fetch';
import { SetupError } from '../../config.js';

const IDLE_TIMEOUT_MS = 30_000;

export const openS3Store = async ({ bucketUrl, ...credentials }) => {
  // Node's own client, because fetch keeps a copy of a streamed body in memory.
  const send = async (method, url, file) => {
    const headers = file && { 'x-amz-content-sha256': file.sha256, 'content-type': file.type };
    const signer = new AwsV4Signer({ ...credentials, service: 's3', method, url, headers });
    const signed = Object.fromEntries((await signer.sign()).headers);
    const response = await new Promise((resolve, reject) => {
      const request = (url.startsWith('https:') ? https : http).request(url, {
        method,
        headers: { ...signed, ...(file && { 'content-length': file.byteSize }) },
        timeout: IDLE_TIMEOUT_MS,
      });
      request.on('response', resolve).on('error', reject);
      request.on('timeout', () => request.destroy(new Error('The S3 store timed out')));
      if (file) pipeline(createReadStream(file.path), request).catch(reject);
      else request.end();
    });
    const { statusCode } = response;
    const succeeded = statusCode < 300 || (method === 'DELETE' && statusCode === 404);
    if (!succeeded || method !== 'GET') response.resume();
    if (succeeded) return response;
    throw Object.assign(new Error(`The S3 store answered ${statusCode}`), {
      code: `S3_${statusCode}`,
    });
  };

  await send('HEAD', bucketUrl).catch((error) => {
    throw new SetupError(`The bucket at S3_URL cannot be used: ${error.message || error.code}`);
  });
  return {
    put: (key, file) => send('PUT', `${bucketUrl}/${key}`, file),
    read: (key) => send('GET', `${bucketUrl}/${key}`),
    sizeOf: (key) =>
      send('HEAD', `${bucketUrl}/${key}`).then(
        ({ headers }) => Number(headers['content-length']),
        (error) => (error.code === 'S3_404' ? null : Promise.reject(error)),
      ),
    remove: (key) => send('DELETE', `${bucketUrl}/${key}`),
  };
};
