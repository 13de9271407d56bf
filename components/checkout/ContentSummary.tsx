import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { ProductPicture } from '@/components/vendors/ProductPicture';
import type { OrderVendor, Quote } from '@/lib/api/generated';
import { countItems } from '@/lib/cart/lines';
import type { OrderContent } from '@/lib/checkout/content';
import { useFormatter } from '@/lib/i18n/format';

import { OrderLines } from './OrderLines';

const PICTURE_SIZE = 40;
const MAX_PICTURE_COUNT = 3;

type ContentSummaryProps = { content: OrderContent; quote: Quote; showsStops: boolean };

/** What is being ordered, and with `showsStops` where it goes. */
export function ContentSummary({ content, quote, showsStops }: ContentSummaryProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {quote.vendor && <VendorItems vendor={quote.vendor} quote={quote} />}
      {content.type === 'parcel' && (
        <Row
          leading={<Picture illustration="parcel" size={PICTURE_SIZE} />}
          title={t('checkout.parcel')}
          subtitle={content.description}
        />
      )}
      {content.type === 'errand' && (
        <Row
          leading={<Picture illustration="scooter" size={PICTURE_SIZE} />}
          title={t('checkout.errand')}
          subtitle={content.request_text}
        />
      )}
      {showsStops && !quote.vendor && quote.pickup && (
        <Row icon="flag" title={t('checkout.from')} subtitle={quote.pickup.text} />
      )}
      {showsStops && <Row icon="location" title={t('checkout.to')} subtitle={quote.dropoff.text} />}
    </RowGroup>
  );
}

function VendorItems({ vendor, quote: { items } }: { vendor: OrderVendor; quote: Quote }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const pictures = items
    .slice(0, MAX_PICTURE_COUNT)
    .map((line) => (
      <ProductPicture
        key={line.id}
        product={{ ...line, id: line.product_id ?? line.id }}
        category={vendor.category}
        size={PICTURE_SIZE}
      />
    ));
  return (
    <>
      <Row
        leading={<View className="flex-row gap-1">{pictures}</View>}
        title={pickName(vendor)}
        subtitle={t('units.items', { count: countItems(items) })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="px-4 pb-3">
          <OrderLines lines={items} />
        </View>
      )}
    </>
  );
}
