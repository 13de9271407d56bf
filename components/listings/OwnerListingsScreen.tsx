export function OwnerListingsScreen() {
  return null;
}
