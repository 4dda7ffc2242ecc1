/** Distribution voltages and motor ratings that mean the same supply. Small 115 V models are labelled 115-127 V. */
const NOMINAL_VOLTS: Record<number, number> = {
  110: 115,
  120: 115,
  127: 115,
  200: 208,
  240: 230,
  277: 265,
  440: 460,
  480: 460,
  600: 575,
};
/** The exclusive upper limit of each voltage class but the last. */
const CLASS_LIMITS_VOLTS = [150, 250, 300, 430, 490];

function getVoltageClass(volts: number): number {
  return CLASS_LIMITS_VOLTS.filter((limit) => volts >= limit).length;
}

/** Splits plate text into its supplies: `208/230V` gives `208-230`, and `230/460` gives two. Invalid text gives none. */
export function parseVoltages(text: string): string[] {
  const compactText = text.replace(/\s|v(olts?|ac)?/gi, '').replace(/[\u2010-\u2015]/g, '-');
  if (!/^[1-6]\d\d([-/][1-6]\d\d){0,5}$/.test(compactText)) return [];
  const ranges = new Map<number, [number, number]>();
  for (const volts of compactText.split(/[-/]/).sort().map(Number)) {
    const voltageClass = getVoltageClass(volts);
    ranges.set(voltageClass, [ranges.get(voltageClass)?.[0] ?? volts, volts]);
  }
  return [...ranges.values()].map(([min, max]) => (min === max ? `${min}` : `${min}-${max}`));
}

function parseNominalRange(voltage: string): { min: number; max: number } {
  const min = Number(voltage.slice(0, 3));
  const max = Number(voltage.slice(-3));
  return { min: NOMINAL_VOLTS[min] ?? min, max: NOMINAL_VOLTS[max] ?? max };
}

/** 200-230 and 208-230 cover each other; 230 alone does not cover 208-230. */
export function coversVoltage(motorVoltage: string, supplyVoltage: string): boolean {
  const motor = parseNominalRange(motorVoltage);
  const supply = parseNominalRange(supplyVoltage);
  return motor.min <= supply.min && motor.max >= supply.max;
}

export function overlapsVoltage(leftVoltage: string, rightVoltage: string): boolean {
  const left = parseNominalRange(leftVoltage);
  const right = parseNominalRange(rightVoltage);
  return left.min <= right.max && right.min <= left.max;
}

/** Voltages that overlap have the same class. */
export function classifyVoltage(voltage: string): number {
  return getVoltageClass(parseNominalRange(voltage).max);
}
