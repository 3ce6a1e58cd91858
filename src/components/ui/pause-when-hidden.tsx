import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/**
 * Fills its parent, and stops the effects of `children` while a navigator hides their screen with `display: none`.
 * A screen without focus can still be visible, during a transition or a back gesture, so its height is checked too.
 */
export function PauseWhenHidden({ children }: { children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const [hasNoHeight, setHasNoHeight] = useState(false);
  useLayoutEffect(() => {
    viewRef.current?.measure((_x, _y, _width, height) => setHasNoHeight(height === 0));
  }, [isFocused]);
  return (
    <View ref={viewRef} style={{ flex: 1 }}>
      <Activity mode={!isFocused && hasNoHeight ? 'hidden' : 'visible'}>{children}</Activity>
    </View>
  );
}
