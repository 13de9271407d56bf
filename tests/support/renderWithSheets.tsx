import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** Renders one component inside the providers that a `Sheet` needs. */
export function renderWithSheets(element: ReactElement) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
}
