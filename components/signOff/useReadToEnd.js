import { useRef, useState } from 'react';

// The last of a field is its padding and border.
const SLACK = 20;
// A page turn keeps a line or two of the page before.
const PAGE_SHARE = 0.7;

/**
 * Tells whether a scrolling body has shown all down to one of its children. The body takes
 * `bodyProps`, and that child `onEndLayout`. `readOn()` turns a page.
 */
export const useReadToEnd = () => {
  const body = useRef(null);
  const sizes = useRef({ offset: 0, height: 0, end: 0, furthest: 0 });
  const [isRead, setRead] = useState(true);

  const note = (measured) => {
    const now = Object.assign(sizes.current, measured);
    now.furthest = Math.max(now.furthest, now.offset + now.height);
    setRead(now.height === 0 || now.furthest >= now.end - SLACK);
  };

  return {
    isRead,
    readOn: () => {
      const { offset, height } = sizes.current;
      body.current.scrollTo({ y: offset + height * PAGE_SHARE });
    },
    onEndLayout: ({ nativeEvent: { layout } }) => note({ end: layout.y + layout.height }),
    bodyProps: {
      ref: body,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => note({ height: nativeEvent.layout.height }),
      onScroll: ({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y }),
    },
  };
};
