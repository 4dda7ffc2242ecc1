import { crossRefQuerySchema } from '@coilside/domain';
import { STANDARD_SUPPLIES } from '@coilside/domain/lookup';
import { z } from 'zod';
import type { CrossRefParams } from '../../../navigation/routes';

export const specsFormSchema = z
  .object({
    application: z.string().min(1, 'Pick what it cools'),
    refrigerant: z.string().min(1, 'Pick the refrigerant'),
    /** A `formatSupplyKey` value. */
    supply: z.string().min(1, 'Pick the voltage and phase'),
    modulation: z.string().min(1, 'Pick the stages'),
    capacityBtuh: z
      .string()
      .transform((text): unknown => text)
      .pipe(crossRefQuerySchema.shape.capacityBtuh.unwrap()),
    evaporatingTempF: z.string(),
  })
  .refine(({ application, evaporatingTempF }) => application !== 'low' || evaporatingTempF !== '', {
    path: ['evaporatingTempF'],
    message: 'Pick the temperature that the capacity is rated at',
  });

export type SpecsFormValues = z.input<typeof specsFormSchema>;
export type Specs = z.output<typeof specsFormSchema>;

export function formatSupplyKey({ voltage, phase }: { voltage?: string; phase?: string | number }): string {
  return `${voltage}/${phase}`;
}

export function convertToFormValues(params: CrossRefParams = {}): SpecsFormValues {
  const {
    application = '',
    refrigerant = '',
    modulation = '',
    capacityBtuh = '',
    evaporatingTempF = '',
  } = params;
  const supply = STANDARD_SUPPLIES.map(formatSupplyKey).find((key) => key === formatSupplyKey(params)) ?? '';
  return { application, refrigerant, supply, modulation, capacityBtuh, evaporatingTempF };
}

export function convertToParams({
  application,
  refrigerant,
  supply,
  modulation,
  capacityBtuh,
  evaporatingTempF,
}: Specs): CrossRefParams {
  const [voltage, phase] = supply.split('/');
  const params = { application, refrigerant, voltage, phase, modulation, capacityBtuh: String(capacityBtuh) };
  return application === 'low' ? { ...params, evaporatingTempF } : params;
}
