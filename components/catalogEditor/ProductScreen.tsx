import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSaveAndLeave } from '@/components/forms/useSaveAndLeave';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { FormSkeleton } from '@/components/ui/Skeleton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import { showConflictAtField } from '@/lib/api/formErrors';
import { createProduct, deleteProduct, type StaffProduct, updateProduct } from '@/lib/api/generated';
import { getStaffProductOptions } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import {
  buildNewProductValues,
  buildProductBody,
  buildProductValues,
  type ProductFormValues,
} from '@/lib/catalogEditor/productForm';
import { useFormatter } from '@/lib/i18n/format';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';
import { showToast } from '@/lib/toast';

import { OptionGroupsField } from './OptionGroupsField';
import { ProductFields } from './ProductFields';
import { ProductPictureField } from './ProductPictureField';

export function ProductScreen() {
  const params = useLocalSearchParams<{ productId?: string; sectionId?: string; barcode?: string }>();
  if (params.productId) return <ExistingProduct productId={params.productId} />;
  return <ProductForm defaultValues={buildNewProductValues(params.sectionId ?? '', params.barcode ?? '')} />;
}

function ExistingProduct({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const productQuery = useQuery(getStaffProductOptions({ path: { ...useVendorPath(), product_id: productId } }));
  return (
    <QueryScreen title={t('catalogEditor.editProduct')} query={productQuery} skeleton={<FormSkeleton hasPhoto />}>
      {(product) => <ProductForm product={product} defaultValues={buildProductValues(product)} />}
    </QueryScreen>
  );
}

function ProductForm({ product, defaultValues }: { product?: StaffProduct; defaultValues: ProductFormValues }) {
  const { t } = useTranslation();
  const path = useVendorPath();
  const form = useForm<ProductFormValues>({ defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const savedImageId = product?.image_id ?? undefined;
  const photo = usePhotoUploads('product', 1, savedImageId ? [savedImageId] : []);
  const hasChanges = isDirty || photo.items[0]?.key !== savedImageId;
  const { discardSheet, leaveScreen, saveCallbacks } = useSaveAndLeave(form, hasChanges);
  const save = useApiMutation({
    mutationFn(values: ProductFormValues) {
      const body = buildProductBody(values, photo.imageIds[0] ?? null);
      return product
        ? updateProduct({ path: { ...path, product_id: product.id }, body })
        : createProduct({ path, body });
    },
    invalidates: ['catalog'],
    onSuccess: saveCallbacks.onSuccess,
    onError: (error) => showConflictAtField(form, error, 'duplicate_barcode', 'barcode'),
  });
  // The form is long, so the invalid field may be out of view.
  const saveProduct = form.handleSubmit(
    (values) => save.mutate(values),
    () => showToast(t('errors.invalid_input'), 'danger'),
  );

  return (
    <ScrollScreen
      header={
        <Header
          title={t(product ? 'catalogEditor.editProduct' : 'catalogEditor.newProduct')}
          action={
            product && <DeleteButton product={product} onDeleted={() => leaveScreen(t('catalogEditor.deleted'))} />
          }
        />
      }
      footer={
        <SubmitButton title={t('common.save')} uploads={[photo]} isLoading={save.isPending} onPress={saveProduct} />
      }
    >
      <ProductPictureField control={form.control} photo={photo} />
      <ProductFields form={form} />
      <OptionGroupsField control={form.control} />
      {discardSheet}
    </ScrollScreen>
  );
}

function DeleteButton({ product, onDeleted }: { product: StaffProduct; onDeleted(): void }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const path = { ...useVendorPath(), product_id: product.id };
  const sheet = useDisclosure();
  const deletion = useApiMutation({
    mutationFn: () => deleteProduct({ path }),
    invalidates: ['catalog'],
    onSuccess() {
      sheet.close();
      onDeleted();
    },
  });
  return (
    <>
      <IconButton icon="trash-outline" variant="danger" label={t('catalogEditor.deleteProduct')} onPress={sheet.open} />
      <ConfirmSheet
        title={t('catalogEditor.deleteTitle', { name: pickName(product) })}
        message={t('catalogEditor.deleteMessage')}
        confirmTitle={t('common.delete')}
        isOpen={sheet.isOpen}
        isLoading={deletion.isPending}
        onClose={sheet.close}
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
