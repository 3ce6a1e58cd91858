import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/**
 * Fills its parent with the FlashList in `children`, and guards it in two ways.
 *
 * FlashList changes its layouts while it renders, and throws when React does not commit that render at once, as in a
 * deferred update. So new props reach it from a layout effect, whose render is synchronous.
 *
 * On a screen that a navigator hides with `display: none`, rows measure 0 and FlashList would mount all of them. So its
 * effects are stopped meanwhile, and new props wait.
 */
export function FlashListHost({ children }: { children: ReactElement }): ReactNode {
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const [hasNoHeight, setHasNoHeight] = useState(false);
  useLayoutEffect(() => {
    viewRef.current?.measure((_x, _y, _width, height) => setHasNoHeight(height === 0));
  }, [isFocused]);
  // A screen without focus is still visible during a transition or a back gesture.
  const isHidden = !isFocused && hasNoHeight;

  const [committedChildren, setCommittedChildren] = useState(children);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second, synchronous render is the purpose.
    if (!isHidden) setCommittedChildren(children);
  }, [children, isHidden]);

  return (
    <View ref={viewRef} style={{ flex: 1 }}>
      <Activity mode={isHidden ? 'hidden' : 'visible'}>{committedChildren}</Activity>
    </View>
  );
}
