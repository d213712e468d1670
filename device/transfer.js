// Files move between the disk and the server natively, so their bytes never enter JavaScript.
// Both calls give `{status, data}` for any answer, and reject only when there is none.
import { File, UploadType } from 'expo-file-system';

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

export const sendFile = async (url, { uri, fields, ...options }) => {
  const { status, body } = await new File(uri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    parameters: fields,
    // iOS's background session would wait for a network for days instead of failing.
    sessionType: 'foreground',
  });
  return { status, data: parseJson(body) };
};

export const receiveFile = async (url, { uri, ...options }) => {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await File.downloadFileAsync(url, file, { ...options, idempotent: true });
    return { status: 200, data: {} };
  } catch (error) {
    // The library gives a refusal's status only in its message.
    const status = /response has status:? (\d{3})/.exec(error.message)?.[1];
    if (!status) throw error;
    return { status: Number(status), data: {} };
  }
};
