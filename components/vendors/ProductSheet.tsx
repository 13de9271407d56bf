import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoteField } from '@/components/cart/NoteField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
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

import { OptionGroupField } from './OptionGroupField';
import { ProductBadges } from './ProductBadges';
import { ProductPicture } from './ProductPicture';
import { RatingFact } from './VendorFacts';

type ProductSheetProps = {
  /** A new object resets the form. */
  initialLine: CartLine;
  category: VendorCategory;
  submitTitle: string;
  isOpen: boolean;
  onClose(): void;
  onSubmit(line: CartLine): void;
};

export function ProductSheet({ initialLine, category, submitTitle, isOpen, onClose, onSubmit }: ProductSheetProps) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const [draft, setDraft] = useState({ source: initialLine, line: keepAllowedChoices(initialLine) });
  if (draft.source !== initialLine) setDraft({ source: initialLine, line: keepAllowedChoices(initialLine) });
  const { line } = draft;
  const { product } = line;
  const missingGroup = findMissingGroup(line);
  const submitButton = (
    <Button
      title={missingGroup ? t('vendors.product.choose', { name: pickName(missingGroup) }) : submitTitle}
      trailingText={formatMoney(estimateSubtotal([line]))}
      isDisabled={missingGroup !== undefined}
      // A second tap while the sheet slides away must not add the line again.
      onPress={() => isOpen && onSubmit({ ...line, note: line.note.trim() })}
    />
  );
  return (
    <Sheet title={pickName(product)} isOpen={isOpen} onClose={onClose} footer={product.in_stock && submitButton}>
      <ProductSummary product={product} category={category} />
      {product.in_stock && (
        <LineFields line={line} onChange={(changedLine) => setDraft({ ...draft, line: changedLine })} />
      )}
      {category === 'pharmacy' && <SaveMedicineButton productId={product.id} onLeave={onClose} />}
    </Sheet>
  );
}

function ProductSummary({ product, category }: { product: ProductOut; category: VendorCategory }) {
  const { t } = useTranslation();
  const { formatMoney, pickText } = useFormatter();
  const description = pickText(product.description_ar, product.description_en);
  return (
    <>
      <ProductPicture
        product={product}
        category={category}
        size={product.image_id ? 200 : 132}
        isFullWidth
        radius={radii.card}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="section">{formatMoney(product.price_egp)}</Text>
        <Text color="muted" className="grow">
          {product.sale_unit !== 'piece' && t(`vendors.saleUnits.${product.sale_unit}`)}
        </Text>
        <ProductBadges product={product} />
        {product.rating_count > 0 && <RatingFact record={product} />}
      </View>
      {description !== '' && <Text color="ink-soft">{description}</Text>}
    </>
  );
}

function LineFields({ line, onChange }: { line: CartLine; onChange(line: CartLine): void }) {
  const { t } = useTranslation();
  return (
    <>
      {line.product.options.map((group) => (
        <OptionGroupField
          key={group.id}
          group={group}
          choiceIds={line.choiceIds}
          onChange={(choiceIds) => onChange({ ...line, choiceIds })}
        />
      ))}
      <NoteField
        label={t('vendors.product.note')}
        placeholder={t('vendors.product.notePlaceholder')}
        initialNote={line.note}
        onChange={(note) => onChange({ ...line, note })}
      />
      <View className="flex-row items-center justify-between">
        <Text weight="bold">{t('vendors.product.quantity')}</Text>
        <Stepper
          label={t('vendors.product.quantity')}
          min={1}
          max={MAX_LINE_QUANTITY}
          value={line.quantity}
          onChange={(quantity) => onChange({ ...line, quantity })}
        />
      </View>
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
