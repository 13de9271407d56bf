export function BookingsTab() {
  return null;
}
