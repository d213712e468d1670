import { FlashList } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// Otherwise FlashList keeps the old first row in place, and a new one lands out of sight above it.
const FOLLOW_THE_TOP = { disabled: true };

const RowCount = createContext(null);

const Row = ({ index, onLayout, ...props }) => {
  const count = use(RowCount);
  return <View {...props} onLayout={(event) => index < count.current && onLayout(event)} />;
};

/**
 * A list that builds only the rows on screen. FlashList throws at a row beyond the end of a list
 * that has shrunk, so it keeps no spare rows, and such a row's late layout does not reach it.
 */
const LongList = (props) => {
  const count = useRef(0);
  useLayoutEffect(() => {
    count.current = props.data.length;
  });
  return (
    <RowCount value={count}>
      <FlashList
        CellRendererComponent={Row}
        maxItemsInRecyclePool={0}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        {...props}
      />
    </RowCount>
  );
};

export default LongList;
