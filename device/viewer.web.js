import { readBlob } from './files';

// The tab or the download reads the file later, so its URL lives as long as the page.
const urlOf = async (uri, type) => URL.createObjectURL(new Blob([await readBlob(uri)], { type }));

/** Downloads the file. */
export const shareFile = async (uri, name = uri.split('/').pop()) => {
  const link = document.createElement('a');
  link.href = await urlOf(uri, 'application/octet-stream');
  link.download = name;
  link.click();
};

export const openPdf = async (uri) => {
  const tab = window.open(await urlOf(uri, 'application/pdf'));
  if (!tab) await shareFile(uri);
};
