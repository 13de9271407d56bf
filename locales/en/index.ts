import type { ErrorCode } from '@/lib/api/generated';

import { account, accountErrors } from './account';
import { addresses, addressesErrors } from './addresses';
import { adminErrors } from './admin';
import { auth, authErrors } from './auth';
import { bookings, bookingsErrors } from './bookings';
import { camera } from './camera';
import { captain, captainErrors } from './captain';
import { cart, cartErrors } from './cart';
import { catalogEditor, catalogEditorErrors } from './catalogEditor';
import { catalogFiles, catalogFilesErrors } from './catalogFiles';
import { checkout, checkoutErrors } from './checkout';
import { common, commonErrors, fieldErrors, languages, photos, tabs, units } from './common';
import { earnings, earningsErrors } from './earnings';
import { errands, errandsErrors } from './errands';
import { home, homeErrors } from './home';
import { incoming, incomingErrors } from './incoming';
import { listings, listingsErrors } from './listings';
import { medicines, medicinesErrors } from './medicines';
import { moderation, moderationErrors } from './moderation';
import { notifications, notificationsErrors } from './notifications';
import { onboarding, onboardingErrors } from './onboarding';
import { orders, ordersErrors } from './orders';
import { parcels, parcelsErrors } from './parcels';
import { pharmacy, pharmacyErrors } from './pharmacy';
import { privacy, privacyErrors } from './privacy';
import { rating, ratingErrors } from './rating';
import { search, searchErrors } from './search';
import { settings, settingsErrors } from './settings';
import { vendors, vendorsErrors } from './vendors';
import { vendorSettings, vendorSettingsErrors } from './vendorSettings';
import { wallet, walletErrors } from './wallet';

const errors = {
  ...accountErrors,
  ...addressesErrors,
  ...adminErrors,
  ...authErrors,
  ...bookingsErrors,
  ...captainErrors,
  ...cartErrors,
  ...catalogEditorErrors,
  ...catalogFilesErrors,
  ...checkoutErrors,
  ...commonErrors,
  ...earningsErrors,
  ...errandsErrors,
  ...homeErrors,
  ...incomingErrors,
  ...listingsErrors,
  ...medicinesErrors,
  ...moderationErrors,
  ...notificationsErrors,
  ...onboardingErrors,
  ...ordersErrors,
  ...parcelsErrors,
  ...pharmacyErrors,
  ...privacyErrors,
  ...ratingErrors,
  ...searchErrors,
  ...settingsErrors,
  ...vendorSettingsErrors,
  ...vendorsErrors,
  ...walletErrors,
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
  medicines,
  moderation,
  notifications,
  onboarding,
  orders,
  parcels,
  pharmacy,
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
