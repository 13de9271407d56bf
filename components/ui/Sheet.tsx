import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ComponentRef, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes } from '@/constants/theme';

import { IconButton } from './Button';
import { useWindowTopInset } from './screenHooks';
import { Text } from './Text';

/** Keeps the field's label in view. */
const FOCUSED_INPUT_TOP_MARGIN = 64;
const DRAG_THRESHOLD = 8;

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
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const insets = useSafeAreaInsets();
  const topInset = useWindowTopInset();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const closeOnBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  const bottomPadding = Math.max(keyboardHeight, insets.bottom) + sizes.gutter;

  /** A sheet at its full height cannot grow above the keyboard, so its content scrolls instead. */
  function revealFocusedInput(): void {
    if (keyboardHeight === 0 || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, inputTop) =>
      scrollRef.current?.scrollTo({ y: inputTop - FOCUSED_INPUT_TOP_MARGIN }),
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
      // Leaves horizontal drags to a `ChipRow` in the content.
      activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
      topInset={topInset + sizes.gutter}
      onDismiss={() => {
        if (isOpen) onClose();
        onDismissed();
      }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <View className="flex-1">
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealFocusedInput}
        >
          <View
            ref={contentRef}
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
        {/* The library's `footerComponent` would remount this on each change, which cancels a press. */}
        {Boolean(footer) && (
          <View
            className="absolute inset-x-0 bottom-0 bg-background px-gutter pt-2"
            style={{ paddingBottom: bottomPadding }}
          >
            {footer}
          </View>
        )}
      </View>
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
