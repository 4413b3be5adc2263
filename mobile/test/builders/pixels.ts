/** Returns one RGBA pixel for each `#RRGGBB` color. */
export function buildPixels(...hexColors: string[]) {
  return Uint8Array.from(hexColors.flatMap((hex) => [...Buffer.from(hex.slice(1), 'hex'), 255]));
}
