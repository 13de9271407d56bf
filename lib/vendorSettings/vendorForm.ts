import type {
  OpeningInterval,
  VendorCategory,
  VendorProfileInput,
  VendorSettings,
  VendorTag,
} from '@/lib/api/generated';
import { type PhotoUploads, usePhotoUploads } from '@/lib/media/usePhotoUploads';

import { DEFAULT_PERIOD, replacePeriods, WEEKDAYS } from './openingHours';

/** The fields that the application and the business profile share. */
export type VendorFormValues = {
  category: VendorCategory;
  tags: VendorTag[];
  name_ar: string;
  name_en: string;
  phone: string;
  location: { lat: number; lng: number; label: string } | null;
  address_text: string;
  radius_km: string;
  preparation_minutes: string;
  open_hours: OpeningInterval[];
};

export type VendorPhotos = { logo: PhotoUploads; cover: PhotoUploads };

export const EMPTY_VENDOR_FORM: VendorFormValues = {
  category: 'food',
  tags: [],
  name_ar: '',
  name_en: '',
  phone: '',
  location: null,
  address_text: '',
  radius_km: '5',
  preparation_minutes: '15',
  open_hours: replacePeriods([], WEEKDAYS, [DEFAULT_PERIOD]),
};

export function buildVendorFormValues(vendor: VendorSettings, districtName: string): VendorFormValues {
  return {
    category: vendor.category,
    tags: vendor.tags,
    name_ar: vendor.name_ar,
    name_en: vendor.name_en,
    phone: vendor.phone,
    location: { lat: vendor.lat, lng: vendor.lng, label: districtName || vendor.address_text },
    address_text: vendor.address_text,
    radius_km: String(vendor.radius_km),
    preparation_minutes: String(vendor.preparation_minutes),
    open_hours: vendor.open_hours,
  };
}

export function useVendorPhotos(vendor: VendorSettings | undefined): VendorPhotos {
  return {
    logo: usePhotoUploads('vendor', 1, vendor?.logo_image_id ? [vendor.logo_image_id] : []),
    cover: usePhotoUploads('vendor', 1, vendor?.cover_image_id ? [vendor.cover_image_id] : []),
  };
}

export function buildProfileBody(values: VendorFormValues, { logo, cover }: VendorPhotos): VendorProfileInput {
  return {
    tags: values.tags,
    name_ar: values.name_ar,
    name_en: values.name_en,
    phone: values.phone,
    // The location field is required, so NaN reaches the server only in the validation of an earlier step.
    lat: values.location?.lat ?? NaN,
    lng: values.location?.lng ?? NaN,
    address_text: values.address_text,
    radius_km: values.radius_km,
    preparation_minutes: values.preparation_minutes,
    logo_image_id: logo.imageIds[0] ?? null,
    cover_image_id: cover.imageIds[0] ?? null,
  };
}
