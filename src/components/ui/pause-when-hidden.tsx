import { useIsFocused } from 'expo-router';
import {
  Activity,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

/**
 * Fills its parent, and stops the effects of `children` while a navigator hides their screen with `display: none`.
 * A screen without focus can still be visible, during a transition or a back gesture, so its height is checked too.
 */
export function PauseWhenHidden({ children }: { children: ReactElement }): ReactNode {
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const [hasNoHeight, setHasNoHeight] = useState(false);
  useLayoutEffect(() => {
    viewRef.current?.measure((_x, _y, _width, height) => setHasNoHeight(height === 0));
  }, [isFocused]);
  const isHidden = !isFocused && hasNoHeight;

  // FlashList throws when its data shrinks while its effects are stopped, so new props wait until they run again.
  const isResuming = useDeferredValue(isHidden);
  const [shownChildren, setShownChildren] = useState(children);
  if (!isHidden && !isResuming && shownChildren !== children) setShownChildren(children);

  return (
    <View ref={viewRef} style={{ flex: 1 }}>
      <Activity mode={isHidden ? 'hidden' : 'visible'}>{shownChildren}</Activity>
    </View>
  );
}
