export function MedicineReminders() {
  return null;
}
