import { useColors } from '@/hooks/use-color-scheme';
import { RADIUS, SPACE } from '@/tamagui.config';
import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';

interface SheetProps extends TrueSheetProps {
  isOpen: boolean;
  /** Called when the sheet has left the screen, because the user dismissed it or `isOpen` became false. */
  onDismissed(isByUser: boolean): void;
}

type SheetPhase = 'dismissed' | 'presenting' | 'presented' | 'dismissing';

export function Sheet({ isOpen, onDismissed, ...props }: SheetProps): ReactNode {
  const colors = useColors();
  const sheetRef = useRef<TrueSheet>(null);
  const phaseRef = useRef<SheetPhase>('dismissed');

  /** A native sheet ignores `present` and `dismiss` while it animates, so this runs again after each animation. */
  function applyIsOpen(): void {
    if (isOpen && phaseRef.current === 'dismissed') {
      phaseRef.current = 'presenting';
      void sheetRef.current?.present();
    } else if (!isOpen && phaseRef.current === 'presented') {
      phaseRef.current = 'dismissing';
      void sheetRef.current?.dismiss();
    }
  }

  function handleDidPresent(): void {
    phaseRef.current = 'presented';
    applyIsOpen();
  }

  function handleDidDismiss(): void {
    const isByUser = phaseRef.current !== 'dismissing';
    phaseRef.current = 'dismissed';
    if (isByUser || !isOpen) onDismissed(isByUser);
    else applyIsOpen();
  }

  useEffect(applyIsOpen, [isOpen]);

  // On iOS an unmounted sheet stays presented, showing a snapshot of its content.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    return () => {
      // The call is rejected when the native view is already gone.
      if (phaseRef.current === 'presented') sheet?.dismiss(false).catch(() => {});
    };
  }, []);

  return (
    <TrueSheet
      ref={sheetRef}
      backgroundColor={colors.background}
      cornerRadius={RADIUS.xl}
      grabberOptions={{ color: colors.accent, adaptive: false, topMargin: SPACE.sm }}
      onDidPresent={handleDidPresent}
      onDidDismiss={handleDidDismiss}
      {...props}
    />
  );
}
