import type { CustomerOrderSummary, OrderLine, ProductOut } from '@/lib/api/generated';
import { type CartLine, createLine, isLineOrderable } from '@/lib/cart/lines';

import { isOrderOpen } from './queries';

export type ReorderPlan = { lines: CartLine[]; unavailableLines: OrderLine[] };

export function listProductIds(order: CustomerOrderSummary): string[] {
  return [...new Set(order.items.flatMap((line) => line.product_id ?? []))];
}

export function isReorderable(order: CustomerOrderSummary): boolean {
  return !isOrderOpen(order) && listProductIds(order).length > 0;
}

/** Rebuilds the lines as they were first ordered, from the current `products`. */
export function planReorder(orderLines: OrderLine[], products: ProductOut[]): ReorderPlan {
  const plan: ReorderPlan = { lines: [], unavailableLines: [] };
  for (const orderLine of orderLines) {
    const product = products.find(({ id }) => id === orderLine.product_id);
    const choiceIds = orderLine.choices.map(({ id }) => id);
    const line =
      product && createLine(product, { choiceIds, quantity: orderLine.ordered_quantity, note: orderLine.note });
    if (line && isLineOrderable(line)) plan.lines.push(line);
    else plan.unavailableLines.push(orderLine);
  }
  return plan;
}

/** Returns the newest delivered order of each vendor. `orders` is sorted newest first. */
export function selectOrdersToRepeat(orders: CustomerOrderSummary[]): CustomerOrderSummary[] {
  const candidates = orders.filter((order) => order.status === 'delivered' && isReorderable(order));
  return candidates.filter((order) => order === candidates.find(({ vendor_id }) => vendor_id === order.vendor_id));
}
