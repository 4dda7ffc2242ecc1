import { AIRFLOW_PARTS } from './airflowParts';
import { ELECTRICAL_PARTS } from './electricalParts';
import { HEATING_PARTS } from './heatingParts';
import { REFRIGERATION_PARTS } from './refrigerationParts';
import { SUPPLIES } from './supplies';

export const DISCONTINUED_PART_NO = 'BRD-F100';

export const PARTS = [
  ...ELECTRICAL_PARTS,
  ...REFRIGERATION_PARTS,
  ...AIRFLOW_PARTS,
  ...HEATING_PARTS,
  ...SUPPLIES,
];
