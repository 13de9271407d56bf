import { useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/**
 * A `CellRendererComponent` for a FlashList whose data can shrink. It drops a layout event that arrives after its row
 * was removed or recycled, for which FlashList throws "index out of bounds, not enough layouts".
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const mountedIndex = useRef<number>(null);

  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndex.current === index) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
