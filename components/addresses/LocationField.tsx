import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Row';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PickedLocation } from '@/lib/addresses/useLocationPicker';

import { LocationPicker } from './LocationPicker';

type LocationFieldProps = FieldFrameProps & {
  value: PickedLocation | null | undefined;
  onChange(location: PickedLocation): void;
};

/** A form row that opens the location picker. */
export function LocationField({ value, onChange, ...frameProps }: LocationFieldProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  return (
    <FieldFrame {...frameProps}>
      <View
        role="group"
        aria-label={frameProps.label}
        className={`overflow-hidden rounded-row border-[1.5px] ${frameProps.error ? 'border-danger' : 'border-border'}`}
      >
        <Row
          icon={value ? 'location' : 'map'}
          title={value?.label ?? t('addresses.picker.choose')}
          trailing={value && <Badge tone="brand" label={t('common.change')} />}
          onPress={() => {
            Keyboard.dismiss();
            picker.open();
          }}
        />
      </View>
      <LocationPicker isOpen={picker.isOpen} initialLocation={value} onConfirm={onChange} onClose={picker.close} />
    </FieldFrame>
  );
}
