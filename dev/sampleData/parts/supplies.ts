import { defineParts, type SampleProduct } from '../sampleProduct';

export const SUPPLIES: SampleProduct[] = [
  ...defineParts('Evenstat', 'control', [
    ['TST-11', 'Thermostat, 1 heat, 1 cool', 38.9, { Stages: '1H/1C' }],
    ['TST-21P', 'Programmable heat pump thermostat, 2 heat, 1 cool', 72.5, { Stages: '2H/1C' }],
    ['TST-32W', 'Wi-Fi thermostat, 3 heat, 2 cool', 178, { Stages: '3H/2C' }],
    ['TMP-WI', 'Walk-in temperature control', 94.6, { Range: '-30 to 100 °F' }],
    ['DFT-240', 'Defrost timer, 208-240 V', 148, { Voltage: '208-240 V' }],
    ['SNS-DEF', 'Defrost coil sensor, 10 kΩ', 19.3],
    ['FLO-34', 'Condensate float switch, 3/4 in', 24.2],
  ]),
  ...defineParts('Fieldline', 'supplies', [
    ['BRZ-15', 'Brazing rods, 15% silver, 1 lb', 168],
    ['BRZ-5', 'Brazing rods, 5% silver, 1 lb', 79],
    ['OIL-POE32', 'POE compressor oil, ISO 32, 1 qt', 41.5],
    ['OIL-MIN150', 'Mineral compressor oil, 150 SUS, 1 gal', 46.8],
    ['OIL-VAC', 'Vacuum pump oil, 1 qt', 13.9],
    ['CLN-CON', 'Condenser coil cleaner, 1 gal', 27.4],
    ['CLN-EVP', 'No-rinse evaporator coil cleaner, 18 oz', 14.6],
    ['LKD-32', 'Leak detector spray, 32 oz', 12.8],
    ['TAP-FOIL', 'Foil tape, 2.5 in × 60 yd', 23.5],
    ['MAS-1', 'Duct mastic, 1 gal', 21.9],
    ['PAD-3636', 'Equipment pad, 36×36×3 in', 58],
    ['GRM-4', 'Compressor mounting grommets, set of 4', 14.2],
    ['PMP-120', 'Condensate pump, 20 ft lift, 120 V', 69.5],
    ['TRP-34', 'Condensate trap, 3/4 in', 11.3],
    ['WIR-188', 'Thermostat wire, 18/8, 250 ft', 132],
    ['LNS-3834-25', 'Insulated line set, 3/8 × 3/4 in, 25 ft', 184],
    ['LNS-3834-50', 'Insulated line set, 3/8 × 3/4 in, 50 ft', 342],
    ['LNS-3878-25', 'Insulated line set, 3/8 × 7/8 in, 25 ft', 218],
    ['LNS-3878-50', 'Insulated line set, 3/8 × 7/8 in, 50 ft', 409],
  ]),
];
