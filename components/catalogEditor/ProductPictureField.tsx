import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Illustration';
import { PhotoField } from '@/components/ui/PhotoField';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { ILLUSTRATION_CHOICES } from '@/lib/catalogEditor/illustrationChoices';
import type { ProductFormValues } from '@/lib/catalogEditor/productForm';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';
import { getCategoryIllustration } from '@/lib/vendors/illustrations';

/** A photo, or an illustration while the product has no photo. */
export function ProductPictureField({ control, photo }: { control: Control<ProductFormValues>; photo: PhotoUploads }) {
  const { t } = useTranslation();
  const { category } = useCurrentVendor();
  const { field } = useController({ control, name: 'illustration' });
  const sheet = useDisclosure();
  const selected = field.value ?? getCategoryIllustration(category);
  return (
    <View className="flex-row gap-3">
      <PhotoField label={t('catalogEditor.fields.photo')} uploads={photo} />
      {photo.items.length === 0 && (
        <FieldFrame label={t('catalogEditor.fields.illustration')}>
          <Touchable aria-label={t('catalogEditor.chooseIllustration')} onPress={sheet.open} className="w-28">
            <Picture illustration={selected} size={112} radius={radii.row} />
            <View className="absolute bottom-1.5 end-1.5 rounded-full bg-surface p-1.5">
              <Icon name="pencil" size={16} />
            </View>
          </Touchable>
        </FieldFrame>
      )}
      <Sheet title={t('catalogEditor.chooseIllustration')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <View role="radiogroup" className="flex-row flex-wrap">
          {ILLUSTRATION_CHOICES[category]?.map((illustration) => (
            <View key={illustration} className="w-1/4 p-0.5">
              <Touchable
                role="radio"
                aria-checked={illustration === selected}
                aria-label={t(`catalogEditor.illustrationNames.${illustration}`)}
                onPress={() => {
                  field.onChange(illustration);
                  sheet.close();
                }}
                className={`rounded-row border-2 p-0.5 ${illustration === selected ? 'border-ink' : 'border-background'}`}
              >
                <Picture illustration={illustration} size={68} isFullWidth />
              </Touchable>
            </View>
          ))}
        </View>
      </Sheet>
    </View>
  );
}
