import type { ErrorCode } from '@/lib/api/generated';

import { account } from './account';
import { addresses, addressesErrors } from './addresses';
import { adminErrors } from './admin';
import { auth, authErrors } from './auth';
import { bookings, bookingsErrors } from './bookings';
import { camera } from './camera';
import { captain, captainErrors } from './captain';
import { cart } from './cart';
import { catalogEditor, catalogEditorErrors } from './catalogEditor';
import { catalogFiles, catalogFilesErrors } from './catalogFiles';
import { checkout, checkoutErrors } from './checkout';
import { common, commonErrors, fieldErrors, languages, photos, tabs, units } from './common';
import { earnings } from './earnings';
import { errands, errandsErrors } from './errands';
import { home } from './home';
import { incoming } from './incoming';
import { listings, listingsErrors } from './listings';
import { medicalStaff } from './medicalStaff';
import { medicines, medicinesErrors } from './medicines';
import { moderation, moderationErrors } from './moderation';
import { notifications } from './notifications';
import { onboarding, onboardingErrors } from './onboarding';
import { orders, ordersErrors } from './orders';
import { parcels } from './parcels';
import { pharmacy, pharmacyErrors } from './pharmacy';
import { pharmacyStaff } from './pharmacyStaff';
import { privacy, privacyErrors } from './privacy';
import { rating, ratingErrors } from './rating';
import { search } from './search';
import { settings } from './settings';
import { vendors } from './vendors';
import { vendorSettings, vendorSettingsErrors } from './vendorSettings';
import { wallet } from './wallet';

const errors = {
  ...addressesErrors,
  ...adminErrors,
  ...authErrors,
  ...bookingsErrors,
  ...captainErrors,
  ...catalogEditorErrors,
  ...catalogFilesErrors,
  ...checkoutErrors,
  ...commonErrors,
  ...errandsErrors,
  ...listingsErrors,
  ...medicinesErrors,
  ...moderationErrors,
  ...onboardingErrors,
  ...ordersErrors,
  ...pharmacyErrors,
  ...privacyErrors,
  ...ratingErrors,
  ...vendorSettingsErrors,
} satisfies Record<ErrorCode, string>;

export const en = {
  account,
  addresses,
  auth,
  bookings,
  camera,
  captain,
  cart,
  catalogEditor,
  catalogFiles,
  checkout,
  common,
  earnings,
  errands,
  errors,
  fieldErrors,
  home,
  incoming,
  languages,
  listings,
  medicalStaff,
  medicines,
  moderation,
  notifications,
  onboarding,
  orders,
  parcels,
  pharmacy,
  pharmacyStaff,
  photos,
  privacy,
  rating,
  search,
  settings,
  tabs,
  units,
  vendorSettings,
  vendors,
  wallet,
};
