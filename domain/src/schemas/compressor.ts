import { z } from 'zod';

export const compressorApplicationSchema = z.enum(['ac', 'high', 'medium', 'low']);
export type CompressorApplication = z.infer<typeof compressorApplicationSchema>;

export const compressorTypeSchema = z.enum(['scroll', 'reciprocating', 'rotary', 'semi_hermetic']);
export type CompressorType = z.infer<typeof compressorTypeSchema>;

export const modulationSchema = z.enum([
  'single_stage',
  'two_stage',
  'digital',
  'vapor_injected',
  'inverter',
]);
export type Modulation = z.infer<typeof modulationSchema>;

export const phaseSchema = z.literal([1, 3]);
export type Phase = z.infer<typeof phaseSchema>;
