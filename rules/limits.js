const MEGABYTE = 1024 * 1024;

/** Text limits are in code points. */
export const LIMITS = {
  photosPerJob: 100,
  notesPerJob: 500,
  daysToRestore: 30,
  pushItems: 500,
  pullItems: 2000,
  search: 200,
  moment: 35,
  customerName: 100,
  personName: 100,
  businessName: 100,
  contactLine: 150,
  reference: 60,
  phone: 40,
  email: 254,
  address: 300,
  itemDescription: 500,
  caption: 200,
  note: 5000,
  privateNote: 1000,
  acknowledgement: 2000,
  refusalReason: 500,
  reopeningReason: 500,
};

/** The server takes more of each kind than one phone makes, so two phones strand nothing. */
export const ROWS_PER_JOB = { photos: 1000, notes: 1000, outcomes: 200, reports: 200, seals: 200 };

export const UPLOAD_BYTE_LIMITS = {
  photo: 10 * MEGABYTE,
  signature: 2 * MEGABYTE,
  logo: 2 * MEGABYTE,
  report: 100 * MEGABYTE,
};

/** The most evidence that a card dispute takes: Stripe's size, and Mastercard's pages. */
export const DISPUTE_LIMITS = { byteSize: 4_500_000, pageCount: 19 };

export const PHOTO_COPIES = {
  original: { longSide: 2560, quality: 0.8 },
  print: { longSide: 1280, quality: 0.75 },
  small: { longSide: 640, quality: 0.6 },
};
