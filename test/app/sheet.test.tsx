import { Sheet } from '@/components/ui/sheet';
import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { render, screen } from '@testing-library/react-native';

jest.mock('@/hooks/use-color-scheme', () => ({ useColors: () => ({}) }));

/** The sheet starts with its opening animation in progress. */
function renderOpeningSheet() {
  const onDismissed = jest.fn();
  render(<Sheet isOpen onDismissed={onDismissed} />);
  return {
    onDismissed,
    nativeSheet: screen.UNSAFE_getByType(TrueSheet).instance,
    setIsOpen: (isOpen: boolean) => screen.rerender(<Sheet isOpen={isOpen} onDismissed={onDismissed} />),
  };
}

function renderPresentedSheet() {
  const sheet = renderOpeningSheet();
  sheet.nativeSheet.props.onDidPresent();
  return sheet;
}

test('a sheet that is closed while it opens is dismissed after the animation', () => {
  const { nativeSheet, setIsOpen } = renderOpeningSheet();
  setIsOpen(false);
  expect(nativeSheet.dismiss).not.toHaveBeenCalled();
  nativeSheet.props.onDidPresent();
  expect(nativeSheet.dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet that is reopened while it closes is presented after the animation', () => {
  const { nativeSheet, setIsOpen, onDismissed } = renderPresentedSheet();
  setIsOpen(false);
  setIsOpen(true);
  expect(nativeSheet.present).toHaveBeenCalledTimes(1);
  nativeSheet.props.onDidDismiss();
  expect(nativeSheet.present).toHaveBeenCalledTimes(2);
  expect(onDismissed).not.toHaveBeenCalled();
});

test('a swipe or Back is reported as a dismissal by the user', () => {
  const { nativeSheet, onDismissed } = renderPresentedSheet();
  nativeSheet.props.onDidDismiss();
  expect(onDismissed.mock.calls).toEqual([[true]]);
});

test('closing through isOpen is not reported as a dismissal by the user', () => {
  const { nativeSheet, setIsOpen, onDismissed } = renderPresentedSheet();
  setIsOpen(false);
  nativeSheet.props.onDidDismiss();
  expect(onDismissed.mock.calls).toEqual([[false]]);
});

test('a closed sheet that iOS restores after a navigation is dismissed again', () => {
  const { nativeSheet, setIsOpen } = renderPresentedSheet();
  setIsOpen(false);
  nativeSheet.props.onDidPresent();
  expect(nativeSheet.dismiss).toHaveBeenCalledTimes(2);
});

test('unmounting dismisses a presented sheet', () => {
  const { nativeSheet } = renderPresentedSheet();
  screen.unmount();
  expect(nativeSheet.dismiss).toHaveBeenCalledWith(false);
});
