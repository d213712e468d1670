export const colors = {
  primary: '#7C3AED',
  primaryPressed: '#7B2CBF',
  primaryDisabled: '#A78BFA',
  primaryTint: '#F5F3FF',
  onPrimary: '#FFFFFF',

  text: '#1F2937',
  textSecondary: '#6B7280',
  // Secondary text on a well or a tint needs this darker grey to reach a contrast of 4.5.
  textOnWell: '#4B5563',
  iconIdle: '#9CA3AF',

  screen: '#F9FAFB',
  card: '#FFFFFF',
  well: '#F3F4F6',
  border: '#E5E7EB',
  scrim: 'rgba(0, 0, 0, 0.5)',

  camera: '#000000',
  cameraControl: '#1F2937',
  cameraLabel: 'rgba(0, 0, 0, 0.72)',
  onCamera: '#FFFFFF',
  ink: '#111827',
};

/** `strong` is for marks and fills; `text` is what reads on `tint` and on white. */
export const tones = {
  primary: { strong: colors.primary, tint: colors.primaryTint, text: '#5B21B6' },
  done: { strong: '#10B981', tint: '#D1FAE5', text: '#065F46' },
  waiting: { strong: '#F59E0B', tint: '#FEF3C7', text: '#92400E' },
  danger: { strong: '#EF4444', tint: '#FEF2F2', text: '#B91C1C' },
  neutral: { strong: colors.iconIdle, tint: colors.well, text: colors.textOnWell },
};

export const phaseTones = { before: tones.waiting, after: tones.done };

export const radius = { thumbnail: 8, control: 10, card: 12, dialog: 16, round: 999 };

export const space = { tight: 4, small: 8, gap: 12, card: 16, gutter: 20, section: 24 };

export const TOUCH_SIZE = 48;

export const TITLE_FONT = 'Raleway-Bold';

const title = { fontFamily: TITLE_FONT, fontVariant: ['lining-nums'], color: colors.text };

export const type = {
  pageTitle: { ...title, fontSize: 28, lineHeight: 36 },
  title: { ...title, fontSize: 18, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', color: colors.text },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', color: colors.text },
  hint: { fontSize: 14, lineHeight: 20, color: colors.textSecondary },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500', color: colors.textSecondary },
};

export const cardShadow = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' };
