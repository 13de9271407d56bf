import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderLines } from '@/components/checkout/OrderLines';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { OrderLine, VendorOrderOut } from '@/lib/api/generated';
import { reduceOrderLineMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import { useOrderPath } from '@/lib/incoming/queries';

/** The order's lines, each with a button that reduces or removes it. */
export function ReducibleLines({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const path = useOrderPath(order);
  const sheet = useDisclosure();
  const [line, setLine] = useState<OrderLine>();
  const [quantity, setQuantity] = useState(0);
  const reduction = useApiMutation({ ...reduceOrderLineMutation(), invalidates: ['orders'], onSuccess: sheet.close });

  function editLine(selectedLine: OrderLine): void {
    setLine(selectedLine);
    setQuantity(selectedLine.quantity - 1);
    sheet.open();
  }

  const isLastLine = order.items.filter((item) => item.quantity > 0).length === 1;
  return (
    <>
      <OrderLines
        lines={order.items}
        renderAction={(item) => (
          <View className="-mt-2">
            <IconButton
              variant="subtle"
              icon="remove"
              label={t('incoming.reduction.open', { name: pickName(item) })}
              isDisabled={item.quantity === 0}
              onPress={() => editLine(item)}
            />
          </View>
        )}
      />
      {line && (
        <ConfirmSheet
          title={pickName(line)}
          message={t('incoming.reduction.message')}
          confirmTitle={quantity ? t('incoming.reduction.confirm', { quantity }) : t('incoming.reduction.remove')}
          isDestructive={quantity === 0}
          isOpen={sheet.isOpen}
          isLoading={reduction.isPending}
          onClose={sheet.close}
          onConfirm={() => reduction.mutate({ path: { ...path, line_id: line.id }, body: { quantity } })}
        >
          <Row
            title={t('incoming.reduction.available')}
            subtitle={t('incoming.reduction.ordered', { quantity: line.ordered_quantity })}
            trailing={
              <Stepper label={pickName(line)} value={quantity} max={line.quantity - 1} onChange={setQuantity} />
            }
          />
          {quantity === 0 && isLastLine && (
            <Notice tone="danger" icon="alert-circle" message={t('incoming.reduction.lastLine')} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
