import { FlashList } from '@shopify/flash-list';

// Otherwise FlashList keeps the old first row in place, and a new one lands out of sight above it.
const FOLLOW_THE_TOP = { disabled: true };

/** A list that builds only the rows on screen. */
const LongList = (props) => (
  <FlashList maintainVisibleContentPosition={FOLLOW_THE_TOP} {...props} />
);

export default LongList;
