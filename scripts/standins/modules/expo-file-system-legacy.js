import { usableBytes } from '../phone.js';

export const getFreeDiskStorageAsync = async () => usableBytes();
