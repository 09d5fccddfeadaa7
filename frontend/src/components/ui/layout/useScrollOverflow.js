import { useState } from 'react';

/** Reports whether the content is taller than the ScrollView that receives `scrollViewProps`. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    // Content that exactly fills the viewport can measure a fraction of a point more.
    isOverflowing: viewportHeight > 0 && contentHeight - viewportHeight >= 1,
    scrollViewProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
