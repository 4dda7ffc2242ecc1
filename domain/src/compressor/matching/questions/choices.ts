import { capitalize } from 'es-toolkit';
import {
  type CompressorApplication,
  type CrossRefChoice,
  type CrossRefField,
  type CrossRefQuestion,
  type Modulation,
  modulationSchema,
  type Phase,
} from '../../../schemas';
import { BTUH_PER_TON } from '../../parser/formatModel';
import { formatBtuh } from '../../formatBtuh';
import { formatEvaporatingTemp } from '../attributes/measurements';
import { APPLICATION_LABELS, MODULATION_NAMES, PHASE_LABELS } from '../labels';

export const QUESTION_TEXTS: Record<CrossRefField, Pick<CrossRefQuestion, 'prompt' | 'hint'>> = {
  model: {
    prompt: 'Which model is on the plate?',
    hint: 'One character can change the voltage, the refrigerant or the size. Check the plate before you pick.',
  },
  voltage: {
    prompt: 'Which voltage is it?',
    hint: "The wrong voltage ruins a compressor. Check the unit's data plate before you pick.",
  },
  phase: { prompt: 'Single-phase or three-phase?', hint: "The unit's data plate says 1 PH or 3 PH." },
  refrigerant: {
    prompt: 'Which refrigerant is in it now?',
    hint: 'Look for a retrofit tag as well as the data plate.',
  },
  application: {
    prompt: 'What does it cool?',
    hint: 'The size of a replacement depends on how cold it runs.',
  },
  heatPump: {
    prompt: 'Is it a heat pump?',
    hint: 'A heat pump has a reversing valve beside the compressor.',
  },
  modulation: {
    prompt: 'How many stages?',
    hint: "The unit's controls need the same kind. Look for a second plug or a third tube on the compressor.",
  },
  capacityBtuh: {
    prompt: 'What size is it?',
    hint: "Its capacity is not on file. Take it from the unit's data plate or the maker's data sheet, never from horsepower.",
  },
  evaporatingTempF: {
    prompt: 'At which evaporating temperature?',
    hint: 'The data sheet prints it beside the capacity.',
  },
};

const MODULATION_DETAILS: Record<Modulation, string> = {
  single_stage: 'On or off, as most are',
  two_stage: 'A second, small plug on the shell',
  digital: 'A solenoid valve on the shell',
  vapor_injected: 'A third tube, from an economizer',
  inverter: 'Wired to a variable-speed drive',
};
const AC_SIZES_TONS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7.5, 10];

export function createVoltageChoice(voltage: string): CrossRefChoice {
  return { value: voltage, label: `${voltage} V`, detail: null };
}

export function createPhaseChoice(phase: Phase): CrossRefChoice {
  return { value: String(phase), label: PHASE_LABELS[phase], detail: null };
}

export function createRefrigerantChoice(refrigerant: string): CrossRefChoice {
  return { value: refrigerant, label: refrigerant, detail: null };
}

export function createApplicationChoice(application: CompressorApplication): CrossRefChoice {
  const { label, detail } = APPLICATION_LABELS[application];
  return { value: application, label, detail };
}

export function createEvaporatingTempChoice(tempF: number): CrossRefChoice {
  return { value: String(tempF), label: `At ${formatEvaporatingTemp(tempF)}`, detail: null };
}

export const MODULATION_CHOICES: CrossRefChoice[] = modulationSchema.options.map((value) => ({
  value,
  label: capitalize(MODULATION_NAMES[value]),
  detail: MODULATION_DETAILS[value],
}));

export const HEAT_PUMP_CHOICES: CrossRefChoice[] = [
  { value: 'false', label: 'Cooling only', detail: null },
  { value: 'true', label: 'Heat pump', detail: null },
];

/** Only air conditioning comes in standard sizes. */
export function listCapacityChoices(application: CompressorApplication | null): CrossRefChoice[] {
  return (application === 'ac' ? AC_SIZES_TONS : []).map((tons) => ({
    value: String(tons * BTUH_PER_TON),
    label: `${tons} ton`,
    detail: formatBtuh(tons * BTUH_PER_TON),
  }));
}

export function createQuestion(field: CrossRefField, choices: CrossRefChoice[]): CrossRefQuestion {
  return { field, options: choices.map((choice) => choice.value), ...QUESTION_TEXTS[field], choices };
}
