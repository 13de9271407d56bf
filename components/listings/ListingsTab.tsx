export function ListingsTab() {
  return null;
}
