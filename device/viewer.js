import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { removePath } from './files';

const TYPES = {
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  '.jpg': { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  '.zip': { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const showShareSheet = async (uri, name) => {
  let file = new File(uri);
  if (name) {
    // The last copy stays until now, since the app that got it may read it after the sheet closes.
    const copy = new File(Paths.cache, 'Shared', name);
    await removePath(copy.parentDirectory.uri);
    copy.parentDirectory.create();
    await file.copy(copy);
    file = copy;
  }
  await shareAsync(file.uri, TYPES[file.extension]);
};

const showInViewer = async (uri) => {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: TYPES['.pdf'].mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No PDF viewer is installed.
    await showShareSheet(uri);
  }
};

let isHandingOver = false;

// Android throws if a second request comes before the first returns, as on a double tap.
const handOver = async (task) => {
  if (isHandingOver) return;
  isHandingOver = Platform.OS === 'android';
  try {
    await task();
  } finally {
    isHandingOver = false;
  }
};

/** Shows the share sheet. With `name`, it shares a copy of that name. */
export const shareFile = (uri, name) => handOver(() => showShareSheet(uri, name));

/** iOS has no viewer to hand a file to, so there `showInApp` is called. */
export const openPdf = async (uri, showInApp) =>
  Platform.OS === 'ios' ? showInApp() : handOver(() => showInViewer(uri));
