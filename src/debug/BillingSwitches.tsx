export function BillingSwitches(): null {
  return null;
}
