import { YStack } from '@tamagui/stacks';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import { Row, RowGroup, type RowProps } from './row';
import { Sheet } from './sheet';
import { Heading, Text } from './text';

export interface MenuAction extends Pick<RowProps, 'title' | 'description' | 'icon' | 'isChecked' | 'isDestructive'> {
  onSelect(): unknown;
}

interface Menu {
  title: string;
  message?: string;
  /** False entries are skipped. */
  actions: (MenuAction | false)[];
}

interface MenuState {
  menu: Menu | null;
  isOpen: boolean;
  selectedAction: MenuAction | null;
}

const CLOSED_STATE: MenuState = { menu: null, isOpen: false, selectedAction: null };
const DETENTS = ['auto' as const];
const MAX_HEIGHT_FRACTION = 0.85;

const useMenuState = create(() => CLOSED_STATE);

/** Shows a sheet of actions. With one destructive action it serves as a confirmation. */
export function showMenu(menu: Menu): void {
  Keyboard.dismiss();
  useMenuState.setState({ menu, isOpen: true, selectedAction: null });
}

function closeMenu(selectedAction: MenuAction | null): void {
  useMenuState.setState({ isOpen: false, selectedAction });
}

function resetMenu(): void {
  useMenuState.setState(CLOSED_STATE);
}

/** iOS cannot present a picker or another sheet while this one is leaving, so the action runs afterwards. */
function runSelectedAction(): void {
  const { selectedAction } = useMenuState.getState();
  resetMenu();
  void selectedAction?.onSelect();
}

export function MenuHost(): ReactNode {
  const { menu, isOpen } = useMenuState();
  const { height } = useWindowDimensions();
  useEffect(() => resetMenu, []);
  if (!menu) return null;

  return (
    <Sheet
      key={menu.title}
      isOpen={isOpen}
      onDismissed={runSelectedAction}
      detents={DETENTS}
      accessibilityOptions={{ paneTitle: 'Menu' }}
    >
      <ScrollView nestedScrollEnabled style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_FRACTION }}>
        <YStack p="$lg" pt="$xl" gap="$md">
          <YStack gap="$xs" px="$xs">
            <Heading>{menu.title}</Heading>
            {menu.message ? <Text variant="muted">{menu.message}</Text> : null}
          </YStack>
          <RowGroup>
            {menu.actions.map(
              (action) =>
                action && (
                  <Row
                    key={action.title}
                    {...action}
                    role={action.isChecked === undefined ? 'button' : 'radio'}
                    onPress={() => closeMenu(action)}
                  />
                ),
            )}
          </RowGroup>
          <Button label="Cancel" variant="neutral" onPress={() => closeMenu(null)} />
        </YStack>
      </ScrollView>
    </Sheet>
  );
}
