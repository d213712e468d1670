import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { id, list, validate } from '../../rules/fields.js';
import { LIMITS, UPLOAD_BYTE_LIMITS } from '../../rules/limits.js';
import { Problem } from '../../rules/problems.js';
import { limitAtOnce } from '../http/limitAtOnce.js';
import { listHeldFiles, openFile, saveUpload } from '../services/media/files.js';
import { checkFile, receiveFile } from '../services/media/receive.js';

const uploadForm = z.object({
  kind: z.enum(Object.keys(UPLOAD_BYTE_LIMITS)),
  recordId: id,
  file: z.looseObject({ path: z.string() }),
});

const heldBody = z.object({ recordIds: list(id, LIMITS.pushItems) });

// The fields may follow the file, so it is held on disk until the whole form has been read.
const readForm = async (request, path) => {
  const fields = new Map();
  let file;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') file = await receiveFile(part.file, path);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    // A failed system call, such as a write to a full disk, is the server's fault.
    throw error.syscall || error.statusCode === 413 ? error : new Problem('badRequest');
  }
  return validate(uploadForm, { kind: fields.get('kind'), recordId: fields.get('recordId'), file });
};

export const mediaRoutes = async (app, { context }) => {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { files: 1, fields: 10, fieldSize: 1024, fileSize: UPLOAD_BYTE_LIMITS.report },
  });

  app.post('/media', { onRequest: limitAtOnce() }, async (request) => {
    const path = join(context.uploadsDir, randomUUID());
    try {
      const { kind, recordId, file } = await readForm(request, path);
      const upload = {
        userId: request.session.userId,
        quotaGigabytes: context.config.quotaGigabytes,
        kind,
        recordId,
        file: checkFile(file, kind),
      };
      return { remoteKey: await saveUpload(context, upload) };
    } finally {
      await rm(path, { force: true });
    }
  });

  app.post('/media/held', async (request) => {
    const { recordIds } = validate(heldBody, request.body);
    return { recordIds: await listHeldFiles(context, request.session.userId, recordIds) };
  });

  app.get('/media/:remoteKey', async (request, reply) => {
    const key = id.safeParse(request.params.remoteKey).data ?? null;
    const { type, byteSize, stream } = await openFile(context, request.session.userId, key);
    return reply.type(type).header('content-length', byteSize).send(stream);
  });
};
