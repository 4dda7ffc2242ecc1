/** Puts a no-break space between a number and a short unit, so that "1/6 hp" stays on one line. */
export function joinUnits(description: string): string {
  return description.replace(/(\d) (?=[a-zµ°]{1,4}(?:[ ,]|$))/gi, '$1\u00A0');
}
