import type { OptionChoice, OptionGroup, ProductOut } from '@/lib/api/generated';

export const MAX_LINE_COUNT = 100;
export const MAX_LINE_QUANTITY = 99;

/** `product` is a snapshot for display. The server prices the order from the ids. */
export type CartLine = { product: ProductOut; choiceIds: string[]; quantity: number; note: string };

export function createLine(product: ProductOut, values: Partial<Omit<CartLine, 'product'>> = {}): CartLine {
  return { product, choiceIds: [], quantity: 1, note: '', ...values };
}

/** Lines with the same product, choices and note have the same key. */
export function getLineKey({ product, choiceIds, note }: CartLine): string {
  return JSON.stringify([product.id, [...choiceIds].sort(), note]);
}

export function mergeLines(lines: CartLine[]): CartLine[] {
  const linesByKey = new Map<string, CartLine>();
  for (const line of lines) {
    const key = getLineKey(line);
    const quantity = Math.min(line.quantity + (linesByKey.get(key)?.quantity ?? 0), MAX_LINE_QUANTITY);
    linesByKey.set(key, quantity === line.quantity ? line : { ...line, quantity });
  }
  return [...linesByKey.values()].filter((line) => line.quantity > 0);
}

export function getSelectedChoices({ product, choiceIds }: CartLine): OptionChoice[] {
  return product.options.flatMap((group) => group.choices).filter((choice) => choiceIds.includes(choice.id));
}

export function countSelectedChoices(group: OptionGroup, choiceIds: string[]): number {
  return group.choices.filter((choice) => choiceIds.includes(choice.id)).length;
}

export function findMissingGroup({ product, choiceIds }: CartLine): OptionGroup | undefined {
  return product.options.find((group) => group.is_required && countSelectedChoices(group, choiceIds) === 0);
}

/** False when the product is out of stock, or its options no longer allow the line's choices. */
export function isLineOrderable(line: CartLine): boolean {
  return (
    line.product.in_stock &&
    keepAllowedChoices(line).choiceIds.length === line.choiceIds.length &&
    findMissingGroup(line) === undefined
  );
}

/** Drops the choices that the product no longer offers, and those beyond a group's maximum. */
export function keepAllowedChoices(line: CartLine): CartLine {
  const choices = line.product.options.flatMap((group) =>
    group.choices.filter(({ id }) => line.choiceIds.includes(id)).slice(0, group.max_choice_count),
  );
  return { ...line, choiceIds: choices.map(({ id }) => id) };
}

/** Selects or deselects a choice. In a group that allows one choice, it replaces the previous one. */
export function toggleChoice(choiceIds: string[], group: OptionGroup, choiceId: string): string[] {
  const isSingle = group.max_choice_count === 1;
  if (choiceIds.includes(choiceId)) {
    return isSingle && group.is_required ? choiceIds : choiceIds.filter((id) => id !== choiceId);
  }
  if (isSingle) return [...choiceIds.filter((id) => !group.choices.some((choice) => choice.id === id)), choiceId];
  return countSelectedChoices(group, choiceIds) < group.max_choice_count ? [...choiceIds, choiceId] : choiceIds;
}

function calculateLinePiastres(line: CartLine): number {
  const prices = [line.product, ...getSelectedChoices(line)].map(({ price_egp }) =>
    Math.round(Number(price_egp) * 100),
  );
  return prices.reduce((sum, price) => sum + price, 0) * line.quantity;
}

/** Returns the EGP amount to show before checkout, where the server's quote replaces it. */
export function estimateSubtotal(lines: CartLine[]): number {
  return lines.reduce((sum, line) => sum + calculateLinePiastres(line), 0) / 100;
}

export function countItems(lines: { quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}

/** Returns the lines as checkout sends them. */
export function buildOrderLines(lines: CartLine[]) {
  return lines.map(({ product, quantity, choiceIds, note }) => ({
    product_id: product.id,
    quantity,
    choice_ids: choiceIds,
    note,
  }));
}
