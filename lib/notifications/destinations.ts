import type { Href } from 'expo-router';

import type { NotificationLink } from '@/lib/services/localNotifications';
import type { Mode } from '@/lib/session/mode';

/** `mode` is set when `route` exists only in that mode. The other routes open in any mode. */
export type Destination = { route: Href; mode?: Mode };

const ACCOUNT_ROUTES = { customer: '/account', captain: '/captain/account', vendor: '/staff/account' } as const;

export function getDestination({ target, targetId, vendorId }: NotificationLink, currentMode: Mode): Destination {
  const vendorMode: Mode | undefined = vendorId ? { role: 'vendor', vendorId } : undefined;
  switch (target) {
    case 'account':
      return { route: ACCOUNT_ROUTES[currentMode.role] };
    case 'booking':
      return { route: `/bookings/${targetId}` };
    case 'captain_earnings':
      return { route: '/captain/earnings', mode: { role: 'captain' } };
    case 'captain_job':
      return { route: '/captain', mode: { role: 'captain' } };
    case 'chronic_medicines':
      return { route: '/medicines' };
    case 'inquiry':
      return { route: `/inquiries/${targetId}`, mode: vendorMode };
    case 'order':
      return { route: `/orders/${targetId}` };
    case 'prescription_request':
      return { route: `/prescriptions/${targetId}` };
    case 'vendor_booking':
      return { route: `/staff/bookings/${targetId}`, mode: vendorMode };
    case 'vendor_order':
      return { route: `/staff/orders/${targetId}`, mode: vendorMode };
    case 'vendor_prescription_request':
      return { route: `/staff/prescriptions/${targetId}`, mode: vendorMode };
    case 'wallet':
      return { route: '/wallet' };
    default:
      // A newer server can send a target that this build does not know.
      target satisfies never;
      return { route: '/notifications' };
  }
}
