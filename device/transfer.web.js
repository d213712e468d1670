import axios from 'axios';
import { readBlob, writeBlob } from './files';

const validateStatus = () => true;

export const sendFile = async (url, { uri, fields, onProgress, ...options }) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await readBlob(uri), 'file');
  return axios.post(url, form, { ...options, validateStatus, onUploadProgress: onProgress });
};

export const receiveFile = async (url, { uri, onProgress, ...options }) => {
  const { status, data } = await axios.get(url, {
    ...options,
    validateStatus,
    responseType: 'blob',
    onDownloadProgress: onProgress,
  });
  if (status === 200) await writeBlob(uri, data);
  return { status, data: {} };
};
