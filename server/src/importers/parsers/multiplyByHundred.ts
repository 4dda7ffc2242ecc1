/** Multiplies by 100 without the binary rounding error that turns 1.005 into 100.49999. */
export function multiplyByHundred(value: number): number {
  return Number((value * 100).toPrecision(15));
}
