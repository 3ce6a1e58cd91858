import { List } from '@/components/ui/list';
import { tamaguiConfig } from '@/tamagui.config';
import { TamaguiProvider } from '@tamagui/core';
import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, useState } from 'react';
import { Text } from 'react-native';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const PENDING_PROMISE = new Promise(() => {});

function PendingContent() {
  throw PENDING_PROMISE;
}

/** Its transition renders the shorter list and then suspends, so it is never committed. */
function ShrinkingList() {
  const [items, setItems] = useState(['first', 'second']);
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <Text onPress={() => startTransition(() => setItems(['first']))}>Shrink</Text>
      <List source={{ items }} renderItem={(item) => <Text>{item}</Text>} empty={null} />
      <Suspense>{items.length === 1 && <PendingContent />}</Suspense>
    </TamaguiProvider>
  );
}

test('a row can report its layout while a render that removes it is not committed', async () => {
  render(<ShrinkingList />);
  await fireEventAsync.press(screen.getByText('Shrink'));

  const layoutEvent = { nativeEvent: { layout: { width: 100, height: 100 } } };
  expect(() => fireEvent(screen.getByText('second'), 'layout', layoutEvent)).not.toThrow();
});
