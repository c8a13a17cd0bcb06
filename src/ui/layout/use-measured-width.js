import { useState } from 'react';

/** Returns a view's width, which is 0 until its first layout, and the view's `onLayout` handler. */
export function useMeasuredWidth() {
  const [widthPx, setWidthPx] = useState(0);

  // A covered screen reports a width of 0. Ignoring it keeps the layout and the scroll position.
  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) {
      setWidthPx(nativeEvent.layout.width);
    }
  }

  return [widthPx, handleLayout];
}
