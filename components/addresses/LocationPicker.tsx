import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionProvider } from '@/components/shell/DirectionProvider';

import { LocationPickerView, type LocationPickerViewProps } from './LocationPickerView';

/** The location picker over the whole screen, so that the form behind it keeps its input. It calls `onClose` after `onConfirm`. */
export function LocationPicker({ isOpen, onConfirm, ...props }: LocationPickerViewProps & { isOpen: boolean }) {
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider>
        <DirectionProvider>
          <LocationPickerView
            {...props}
            onConfirm={(location) => {
              onConfirm(location);
              props.onClose();
            }}
          />
        </DirectionProvider>
      </SafeAreaProvider>
    </Modal>
  );
}
