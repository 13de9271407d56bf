export function OrderAgain() {
  return null;
}
