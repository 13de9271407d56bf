export function CartTabButton() {
  return null;
}
