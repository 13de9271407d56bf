import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Illustration';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { radii } from '@/constants/theme';
import type { ProductOut, VendorCategory } from '@/lib/api/generated';
import {
  type CartLine,
  estimateSubtotal,
  findMissingGroup,
  keepAllowedChoices,
  MAX_LINE_QUANTITY,
} from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';
import { getIllustration } from '@/lib/vendors/illustrations';

import { OptionGroupField } from './OptionGroupField';
import { ProductBadges } from './ProductBadges';
import { RatingFact } from './VendorFacts';

const MAX_NOTE_LENGTH = 500;

type ProductSheetProps = {
  initialLine: CartLine;
  category: VendorCategory;
  submitTitle: string;
  isOpen: boolean;
  onClose(): void;
  onSubmit(line: CartLine): void;
};

export function ProductSheet(props: ProductSheetProps) {
  const { pickName } = useFormatter();
  const { product } = props.initialLine;
  return (
    <Sheet title={pickName(product)} isOpen={props.isOpen} onClose={props.onClose}>
      <ProductSummary product={product} category={props.category} />
      {product.in_stock && <LineForm key={product.id} {...props} />}
      {props.category === 'pharmacy' && <SaveMedicineButton productId={product.id} onLeave={props.onClose} />}
    </Sheet>
  );
}

function ProductSummary({ product, category }: { product: ProductOut; category: VendorCategory }) {
  const { t } = useTranslation();
  const { formatMoney, pickText } = useFormatter();
  const description = pickText(product.description_ar, product.description_en);
  return (
    <>
      <Picture
        illustration={getIllustration(product, category)}
        imageId={product.image_id}
        size={product.image_id ? 200 : 132}
        isFullWidth
        radius={radii.card}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="section">{formatMoney(product.price_egp)}</Text>
        <Text color="muted" className="grow">
          {t(`vendors.saleUnits.${product.sale_unit}`)}
        </Text>
        <ProductBadges product={product} />
        {product.rating_count > 0 && <RatingFact record={product} />}
      </View>
      {description !== '' && <Text color="ink-soft">{description}</Text>}
    </>
  );
}

function LineForm({ initialLine, submitTitle, isOpen, onSubmit }: ProductSheetProps) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const [line, setLine] = useState(() => keepAllowedChoices(initialLine));
  const missingGroup = findMissingGroup(line);
  return (
    <>
      {line.product.options.map((group) => (
        <OptionGroupField
          key={group.id}
          group={group}
          choiceIds={line.choiceIds}
          onChange={(choiceIds) => setLine({ ...line, choiceIds })}
        />
      ))}
      <TextField
        label={t('vendors.product.note')}
        placeholder={t('vendors.product.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={line.note}
        onChangeText={(note) => setLine({ ...line, note })}
      />
      <View className="flex-row items-center justify-between">
        <Text weight="bold">{t('vendors.product.quantity')}</Text>
        <Stepper
          label={t('vendors.product.quantity')}
          min={1}
          max={MAX_LINE_QUANTITY}
          value={line.quantity}
          onChange={(quantity) => setLine({ ...line, quantity })}
        />
      </View>
      <Button
        title={missingGroup ? t('vendors.product.choose', { name: pickName(missingGroup) }) : submitTitle}
        trailingText={formatMoney(estimateSubtotal([line]))}
        isDisabled={missingGroup !== undefined}
        // A second tap while the sheet slides away must not add the line again.
        onPress={() => isOpen && onSubmit({ ...line, note: line.note.trim() })}
      />
    </>
  );
}

function SaveMedicineButton({ productId, onLeave }: { productId: string; onLeave(): void }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="alarm-outline"
      title={t('vendors.product.saveMedicine')}
      onPress={() => {
        onLeave();
        router.push({ pathname: '/medicines', params: { productId } });
      }}
    />
  );
}
