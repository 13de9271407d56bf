export function CaptainShift() {
  return null;
}
