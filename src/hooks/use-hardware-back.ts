import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set and the screen is focused, Android's Back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!onBack || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
