import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutWidth {
  /** Zero until the first layout. */
  width: number;
  onLayout(event: LayoutChangeEvent): void;
}

export function useLayoutWidth(): LayoutWidth {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
