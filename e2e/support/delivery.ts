import { advanceJob } from '@/lib/api/generated';

import { acceptNextOffer, startCaptainShift } from './captain';
import { RESTAURANT } from './demoData';
import { createOrder, prepareOrder } from './orders';
import { DEMO_PHONES, type TestServer } from './testServer';

/** Places the demo customer's restaurant order, and has the demo captain pick it up. */
export async function createPickedUpOrder(server: TestServer) {
  const customer = await server.signIn(DEMO_PHONES.customer);
  const { id: orderId } = await createOrder(customer);
  await prepareOrder(await server.signIn(DEMO_PHONES.restaurant), orderId);
  const captain = await startCaptainShift(server, RESTAURANT);
  await acceptNextOffer(captain, RESTAURANT);
  await advanceJob({ client: captain.client, path: { order_id: orderId }, body: { status: 'picked_up' } });
  return { customer, captain, orderId };
}

export async function createDeliveredOrder(server: TestServer) {
  const order = await createPickedUpOrder(server);
  await advanceJob({ client: order.captain.client, path: { order_id: order.orderId }, body: { status: 'delivered' } });
  return order;
}
