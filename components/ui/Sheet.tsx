import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes } from '@/constants/theme';

import { IconButton } from './Button';
import { Text } from './Text';

export type SheetProps = {
  title: string;
  isOpen: boolean;
  onClose(): void;
  children: ReactNode;
  /** A button that stays in view below long content. */
  footer?: ReactNode;
};

/**
 * A bottom sheet as tall as its content. The content mounts on each opening, in a portal at the root: it cannot read
 * a screen's contexts, so pass it props and navigate with `router`.
 */
export function Sheet(props: SheetProps) {
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) setIsMounted(true);
  return isMounted && <PresentedSheet {...props} onDismissed={() => setIsMounted(false)} />;
}

function PresentedSheet({
  title,
  isOpen,
  onClose,
  onDismissed,
  children,
  footer,
}: SheetProps & { onDismissed(): void }) {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const closeOnBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  const bottomPadding = Math.max(keyboardHeight, insets.bottom) + sizes.gutter;

  function renderFooter(footerProps: BottomSheetFooterProps) {
    return (
      <BottomSheetFooter {...footerProps}>
        <View className="bg-background px-gutter pt-2" style={{ paddingBottom: bottomPadding }}>
          {footer}
        </View>
      </BottomSheetFooter>
    );
  }

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) return modalRef.current?.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => closeOnBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + sizes.gutter}
      onDismiss={() => {
        if (isOpen) onClose();
        onDismissed();
      }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      footerComponent={footer ? renderFooter : undefined}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-gutter"
          style={{ paddingBottom: bottomPadding + (footer ? sizes.button + sizes.gutter : 0) }}
        >
          <View className="flex-row items-center gap-2">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

// The library's own background and handle announce English labels to screen readers.
function Background() {
  const style = {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  };
  return <View className="absolute inset-0" style={style} />;
}

function Handle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-muted-on-dark" />
    </View>
  );
}
