import {
  addRetrofitRefrigerants,
  APPLICATION_LABELS,
  BTUH_PER_TON,
  COMPRESSOR_APPLICATIONS,
  COMPRESSOR_REFRIGERANTS,
  formatEvaporatingTemp,
  formatPowerSupply,
  FREEZER_RATING_TEMPS_F,
  STANDARD_SUPPLIES,
} from '@coilside/domain/lookup';
import type { Option } from '../../../components';
import { formatSupplyKey } from './specsForm';

export const APPLICATION_OPTIONS: Option[] = COMPRESSOR_APPLICATIONS.map((value) => ({
  value,
  label: APPLICATION_LABELS[value].label,
}));

export const REFRIGERANT_OPTIONS: Option[] = addRetrofitRefrigerants(COMPRESSOR_REFRIGERANTS).map(
  (value) => ({ value, label: value }),
);

export const SUPPLY_OPTIONS: Option[] = STANDARD_SUPPLIES.map((supply) => ({
  value: formatSupplyKey(supply),
  label: formatPowerSupply({ ...supply, frequencyHz: 60 }),
}));

/** The values are capacities in Btu/h. */
export const TONNAGE_OPTIONS: Option[] = [1.5, 2, 2.5, 3, 3.5, 4, 5].map((tons) => ({
  value: String(tons * BTUH_PER_TON),
  label: `${tons} ton`,
}));

export const FREEZER_TEMP_OPTIONS: Option[] = FREEZER_RATING_TEMPS_F.map((tempF) => ({
  value: String(tempF),
  label: `${formatEvaporatingTemp(tempF)} evap`,
}));
