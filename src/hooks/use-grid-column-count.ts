import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 600;

export function useGridColumnCount(): number {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH ? 4 : 2;
}
