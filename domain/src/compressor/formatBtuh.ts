/** Returns `31,000 Btu/h`. It avoids `Intl`, which is too slow on Hermes for the repair search and for long lists. */
export function formatBtuh(capacityBtuh: number): string {
  return `${String(Math.round(capacityBtuh)).replace(/\B(?=(\d{3})+$)/g, ',')} Btu/h`;
}
