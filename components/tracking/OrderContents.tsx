import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderLines } from '@/components/checkout/OrderLines';
import { IconButton } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAddressFormatter } from '@/lib/addresses/format';
import type { CustomerOrder, OrderLine, OrderStop } from '@/lib/api/generated';
import { callPhone } from '@/lib/externalApps';
import { formatNumber, formatPhone, useFormatter } from '@/lib/i18n/format';
import { getOrderIllustration, useOrderTitle } from '@/lib/orders/presentation';
import { isOrderOpen } from '@/lib/orders/queries';
import { joinParts } from '@/lib/text';

/** What was ordered, and where it goes. */
export function OrderContents({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { formatAddressDetails } = useAddressFormatter();
  const title = useOrderTitle(order);
  const { vendor, parcel, errand, pickup } = order;
  const vendorPhone = vendor && isOrderOpen(order) ? pickup?.contact_phone : null;
  const hasMedicines = vendor?.category === 'pharmacy' && order.status !== 'cancelled';
  const storeText = errand?.store_text || (errand && pickup?.text);
  return (
    <RowGroup>
      <Row
        leading={<Picture illustration={getOrderIllustration(order)} imageId={vendor?.logo_image_id} size={40} />}
        title={title}
        subtitle={t('orders.number', { number: order.number })}
        trailing={
          vendorPhone && (
            <IconButton
              variant="subtle"
              icon="call"
              label={t('orders.tracking.callVendor', { name: title })}
              onPress={() => callPhone(vendorPhone)}
            />
          )
        }
      />
      <View className="gap-2 px-4 pb-1">
        {vendor && (
          <OrderLines
            lines={order.items}
            renderAction={(line) => hasMedicines && line.quantity > 0 && <AddMedicineButton line={line} />}
          />
        )}
        {errand && <Text>{errand.request_text}</Text>}
        {parcel && (
          <View>
            <Text>{parcel.description}</Text>
            <Text variant="caption" color="muted">
              {t('orders.tracking.parcelFacts', {
                size: t(`parcels.sizes.${parcel.size}`),
                weight: formatNumber(parcel.weight_kg),
              })}
            </Text>
          </View>
        )}
        {order.note !== '' && <Text color="muted">{t('orders.tracking.note', { note: order.note })}</Text>}
        <Divider />
      </View>
      {storeText ? <Row icon="storefront" title={t('checkout.from')} subtitle={storeText} /> : null}
      {parcel && pickup && <Row icon="flag" title={t('checkout.from')} subtitle={describeParcelStop(pickup)} />}
      <Row
        icon="location"
        title={t('checkout.to')}
        subtitle={parcel ? describeParcelStop(order.dropoff) : formatAddressDetails(order.dropoff)}
      />
      {order.scheduled_at !== null && (
        <Row icon="calendar" title={t('checkout.scheduled')} subtitle={formatDayAndTime(order.scheduled_at)} />
      )}
    </RowGroup>
  );
}

function describeParcelStop({ contact_name, contact_phone, text }: OrderStop): string {
  return joinParts(contact_name, contact_phone && formatPhone(contact_phone), text);
}

function AddMedicineButton({ line }: { line: OrderLine }) {
  const { t } = useTranslation();
  const name = useFormatter().pickName(line);
  const params = line.product_id ? { productId: line.product_id } : { name };
  return (
    <View className="-mt-2.5">
      <IconButton
        variant="subtle"
        icon="alarm-outline"
        label={t('orders.tracking.addMedicine', { name })}
        onPress={() => router.push({ pathname: '/medicines', params })}
      />
    </View>
  );
}
