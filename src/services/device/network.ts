import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  // Firestore's connection shows whether the internet is reachable, so NetInfo need not poll a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
