import type {
  Illustration,
  OptionChoiceInput,
  OptionGroupInput,
  ProductInput,
  SaleUnit,
  StaffProduct,
} from '@/lib/api/generated';
import { formatBarcode } from '@/lib/text';

export type ChoiceValues = Omit<OptionChoiceInput, 'price_egp'> & { price_egp: string };

export type OptionGroupValues = Omit<OptionGroupInput, 'choices'> & { choices: ChoiceValues[] };

export type ProductFormValues = {
  section_id: string;
  name_ar: string;
  name_en: string;
  description_ar: string;
  description_en: string;
  price_egp: string;
  sale_unit: SaleUnit;
  barcode: string;
  options: OptionGroupValues[];
  requires_prescription: boolean;
  illustration: Illustration | null;
};

export const EMPTY_CHOICE: ChoiceValues = { name_ar: '', name_en: '', price_egp: '' };

export const EMPTY_OPTION_GROUP: OptionGroupValues = {
  name_ar: '',
  name_en: '',
  is_required: false,
  max_choice_count: 1,
  choices: [EMPTY_CHOICE],
};

function formatPriceInput(amount: string): string {
  return Number(amount) === 0 ? '' : amount.replace(/\.00$/, '');
}

export function buildNewProductValues(sectionId: string, barcode: string): ProductFormValues {
  return {
    section_id: sectionId,
    name_ar: '',
    name_en: '',
    description_ar: '',
    description_en: '',
    price_egp: '',
    sale_unit: 'piece',
    barcode: formatBarcode(barcode),
    options: [],
    requires_prescription: false,
    illustration: null,
  };
}

export function buildProductValues(product: StaffProduct): ProductFormValues {
  return {
    section_id: product.section_id,
    name_ar: product.name_ar,
    name_en: product.name_en,
    description_ar: product.description_ar,
    description_en: product.description_en,
    price_egp: formatPriceInput(product.price_egp),
    sale_unit: product.sale_unit,
    barcode: formatBarcode(product.barcode ?? ''),
    options: product.options.map((group) => ({
      ...group,
      choices: group.choices.map((choice) => ({ ...choice, price_egp: formatPriceInput(choice.price_egp) })),
    })),
    requires_prescription: product.requires_prescription,
    illustration: product.illustration,
  };
}

/** Groups and choices keep their ids, which customers' carts refer to. */
export function buildProductBody(values: ProductFormValues, imageId: string | null): ProductInput {
  return {
    ...values,
    barcode: values.barcode.trim() || null,
    image_id: imageId,
    options: values.options.map((group) => ({
      ...group,
      max_choice_count: Math.min(group.max_choice_count, group.choices.length),
      choices: group.choices.map((choice) => ({ ...choice, price_egp: choice.price_egp.trim() || '0' })),
    })),
  };
}
