import { useColors } from '@/hooks/use-color-scheme';
import { RADIUS, SPACE } from '@/tamagui.config';
import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { type ReactNode, useEffect, useRef } from 'react';

interface SheetProps extends TrueSheetProps {
  isOpen: boolean;
  /** Called when the sheet has left the screen, because the user dismissed it or `isOpen` became false. */
  onDismissed(isByUser: boolean): void;
}

export function Sheet({ isOpen, onDismissed, ...props }: SheetProps): ReactNode {
  const colors = useColors();
  const sheetRef = useRef<TrueSheet>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    void (isOpen ? sheetRef.current?.present() : sheetRef.current?.dismiss());
  }, [isOpen]);

  return (
    <TrueSheet
      ref={sheetRef}
      backgroundColor={colors.background}
      cornerRadius={RADIUS.xl}
      grabberOptions={{ color: colors.accent, adaptive: false, topMargin: SPACE.sm }}
      onDidDismiss={() => {
        const isByUser = isPresentedRef.current;
        isPresentedRef.current = false;
        onDismissed(isByUser);
      }}
      {...props}
    />
  );
}
