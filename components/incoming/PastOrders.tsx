import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { VendorOrderOut } from '@/lib/api/generated';
import { listPastVendorOrdersInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';
import { useOrderText } from '@/lib/incoming/useOrderText';

import { EmptyStage } from './NoOrders';
import { StatusBadge } from './OrderHeading';

export function PastOrders() {
  const path = useVendorPath();
  const query = useInfiniteQuery({ ...listPastVendorOrdersInfiniteOptions({ path }), ...CURSOR_PAGINATION });
  return (
    <PagedList
      query={query}
      renderItem={(order) => <PastOrderRow order={order} />}
      empty={<EmptyStage stage="past" />}
    />
  );
}

function PastOrderRow({ order }: { order: VendorOrderOut }) {
  const { formatDayAndTime, formatMoney } = useFormatter();
  const { title, itemCountText } = useOrderText(order);
  return (
    <Row
      icon="receipt"
      title={`${title} · ${itemCountText}`}
      subtitle={formatDayAndTime(order.released_at)}
      trailing={
        <View className="items-end gap-0.5">
          <Text weight="black">{formatMoney(order.subtotal)}</Text>
          <StatusBadge status={order.status} />
        </View>
      }
      onPress={() => router.push(`/staff/orders/${order.id}`)}
    />
  );
}
