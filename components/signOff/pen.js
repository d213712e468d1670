import { colors } from '../../data/theme';

/** Dark ink on opaque white, which every PDF viewer shows alike. */
export const PEN = {
  penColor: colors.ink,
  backgroundColor: colors.card,
  minWidth: 1.5,
  maxWidth: 3.5,
  minDistance: 2,
};
