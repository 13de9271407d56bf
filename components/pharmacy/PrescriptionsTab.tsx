export function PrescriptionsTab() {
  return null;
}
