/** Formats `count` with the singular or the regular plural of `noun`: `1 part`, `1,200 parts`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
