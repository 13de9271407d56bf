import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { AvailabilityNotice } from '@/components/vendors/AvailabilityNotice';
import { ProductSheet } from '@/components/vendors/ProductSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type CartVendor, clearCart, replaceCart, updateLine, useCartStore } from '@/lib/cart/cartStore';
import { type CartLine, estimateSubtotal, getLineKey, isLineOrderable } from '@/lib/cart/lines';
import { useCartRefresh } from '@/lib/cart/useCartRefresh';
import { useFormatter } from '@/lib/i18n/format';
import { getIllustration } from '@/lib/vendors/illustrations';
import { useVendorQuery } from '@/lib/vendors/queries';

import { CartLineCard } from './CartLineCard';
import { CartSummary } from './CartSummary';

export function CartScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { vendor, lines } = useCartStore();
  const clearSheet = useDisclosure();
  const clearButton = vendor && <IconButton icon="trash-outline" label={t('cart.clear')} onPress={clearSheet.open} />;
  return (
    <ScrollScreen
      header={<Header title={t('cart.title')} action={clearButton} />}
      footer={
        vendor && (
          <Button
            title={t('cart.checkout')}
            trailingText={formatMoney(estimateSubtotal(lines))}
            isDisabled={!lines.every(isLineOrderable)}
            onPress={() => router.push('/checkout')}
          />
        )
      }
    >
      {vendor ? (
        <CartContent key={vendor.id} vendor={vendor} lines={lines} />
      ) : (
        <EmptyState illustration="basket" title={t('cart.emptyTitle')} message={t('cart.emptyMessage')}>
          <Button title={t('cart.browse')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
      <ConfirmSheet
        isOpen={clearSheet.isOpen}
        onClose={clearSheet.close}
        title={t('cart.clearTitle')}
        message={t('cart.clearMessage')}
        confirmTitle={t('cart.clear')}
        onConfirm={() => {
          clearCart();
          clearSheet.close();
        }}
      />
    </ScrollScreen>
  );
}

function CartContent({ vendor, lines }: { vendor: CartVendor; lines: CartLine[] }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const vendorDetail = useVendorQuery(vendor.id).data;
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);
  const editSheet = useDisclosure();
  useCartRefresh();
  return (
    <>
      <Row
        leading={
          <Picture
            illustration={getIllustration(vendor, vendor.category)}
            imageId={vendor.logo_image_id}
            size={44}
            radius={22}
          />
        }
        title={pickName(vendor)}
        subtitle={t('cart.addMore')}
        onPress={() => router.dismissTo(`/vendors/${vendor.id}`)}
      />
      {vendorDetail && <AvailabilityNotice vendor={vendorDetail} />}
      {!lines.every(isLineOrderable) && (
        <Notice tone="danger" icon="alert-circle" message={t('cart.unavailableNotice')}>
          <Button
            isCompact
            variant="secondary"
            title={t('cart.removeUnavailable')}
            onPress={() => replaceCart(vendor, lines.filter(isLineOrderable))}
          />
        </Notice>
      )}
      {lines.map((line) => (
        <CartLineCard
          key={getLineKey(line)}
          line={line}
          category={vendor.category}
          onEdit={() => {
            setEditedLine({ ...line });
            editSheet.open();
          }}
        />
      ))}
      {lines.some(({ product }) => product.requires_prescription) && (
        <Notice icon="document-text" message={t('cart.prescriptionNotice')} />
      )}
      <CartSummary lines={lines} delivery={vendorDetail?.delivery} />
      {editedLine && (
        <ProductSheet
          initialLine={editedLine}
          category={vendor.category}
          submitTitle={t('vendors.product.update')}
          isOpen={editSheet.isOpen}
          onClose={editSheet.close}
          onSubmit={({ choiceIds, quantity, note }) => {
            updateLine(editedLine, { choiceIds, quantity, note });
            editSheet.close();
          }}
        />
      )}
    </>
  );
}
