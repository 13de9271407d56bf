import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { PrescriptionSubject, ProductOut } from '@/lib/api/generated';
import { getProductByBarcodeOptions, listProductsOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';
import { createOfferLine, type OfferLineValues } from '@/lib/pharmacy/offerForm';
import { splitMedicineNames } from '@/lib/pharmacy/requests';
import { getIllustration } from '@/lib/vendors/illustrations';
import { SEARCH_CACHE_OPTIONS } from '@/lib/vendors/queries';

const SUGGESTION_COUNT = 4;
const MAX_NAME_LENGTH = 120;

type LineSearchProps = { subject: PrescriptionSubject; onAdd(line: OfferLineValues): void };

/** Adds a line from the pharmacy's catalog, or by a typed name. What the customer named is one tap away. */
export function LineSearch({ subject, onAdd }: LineSearchProps) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const path = useVendorPath();
  const [text, setText] = useState('');
  const name = text.trim();
  const debouncedName = useDebouncedValue(name);
  const search = useQuery({
    ...listProductsOptions({ path, query: { q: debouncedName, limit: SUGGESTION_COUNT } }),
    ...SEARCH_CACHE_OPTIONS,
    enabled: debouncedName !== '',
  });
  const { data: barcodeProduct } = useQuery({
    ...getProductByBarcodeOptions({ path, query: { barcode: subject.barcode ?? '' } }),
    enabled: subject.barcode !== null,
  });
  const requestedNames = splitMedicineNames(subject.medicine_names);

  function addLine(product?: ProductOut): void {
    onAdd(createOfferLine(product ? pickName(product) : name, product));
    setText('');
  }

  return (
    <>
      <TextField
        label={t('pharmacyStaff.addLine')}
        placeholder={t('pharmacyStaff.searchPlaceholder')}
        prefix={<Icon name="search" color="muted" />}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        onChangeText={setText}
      />
      {name === '' && (barcodeProduct !== undefined || requestedNames.length > 0) && (
        <ChipRow>
          {barcodeProduct && (
            <Chip icon="barcode-outline" label={pickName(barcodeProduct)} onPress={() => addLine(barcodeProduct)} />
          )}
          {requestedNames.map((requestedName) => (
            <Chip
              key={requestedName}
              icon="search"
              label={requestedName}
              onPress={() => setText(requestedName.slice(0, MAX_NAME_LENGTH))}
            />
          ))}
        </ChipRow>
      )}
      {name !== '' && (
        <RowGroup>
          {search.data?.items.map((product) => (
            <Row
              key={product.id}
              leading={<Picture illustration={getIllustration(product, 'pharmacy')} size={40} />}
              title={pickName(product)}
              subtitle={product.in_stock ? formatMoney(product.price_egp) : t('vendors.product.outOfStock')}
              trailing={<Icon name="add" />}
              onPress={() => addLine(product)}
            />
          ))}
          <Row
            icon="create-outline"
            title={t('pharmacyStaff.addTyped', { name })}
            trailing={<Icon name="add" />}
            onPress={() => addLine()}
          />
        </RowGroup>
      )}
    </>
  );
}
