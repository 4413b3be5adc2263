const LITERS_PER_FLUID_OUNCE = 0.0295735;

export function formatFluidOunces(liters: number): string {
  return `${Math.round(liters / LITERS_PER_FLUID_OUNCE)} oz`;
}
