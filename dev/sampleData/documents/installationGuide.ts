import { drawCabinet } from './cabinetDrawing';
import { drawSpecTable } from './literature';
import { type DrawContent, drawHeading, drawSection, drawTable } from './pdfLayout';
import { drawWiringDiagram } from './wiringDiagram';

const REFRIGERANT_STEPS = {
  piping: [
    'Use clean, sealed refrigeration tubing, and insulate the whole suction line.',
    'Remove the valve cores, wrap the valves in a wet cloth, and braze while nitrogen flows.',
    'Install a new liquid line filter drier with its arrow toward the metering device.',
    'Pressure-test with dry nitrogen, then evacuate to 500 microns and confirm that the vacuum holds.',
  ],
  startUp: [
    'Open both service valves fully and replace their caps.',
    'Run the system for 15 minutes before taking readings.',
    'Adjust the charge to the subcooling on the nameplate, then check superheat.',
  ],
  readings: ['Suction pressure', 'Liquid pressure', 'Superheat', 'Subcooling', 'Outdoor temperature'],
};

const GAS_STEPS = {
  piping: [
    'Install a manual shutoff valve and a sediment trap outside the cabinet.',
    'Hold the gas valve with a second wrench while tightening the pipe.',
    'Test every joint with leak detection solution, never with a flame.',
    'Slope the vent at least 1/4 in per foot, and support it every 4 ft.',
  ],
  startUp: [
    'Purge the gas line, restore power and call for heat.',
    'Set the manifold pressure to the value on the nameplate.',
    'Choose a blower speed that keeps the temperature rise in the nameplate range.',
  ],
  readings: [
    'Inlet gas pressure',
    'Manifold pressure',
    'Temperature rise',
    'Static pressure',
    'Flame current',
  ],
};

export const drawInstallationGuide: DrawContent = (pdf, family) => {
  const steps = family.category === 'furnace' ? GAS_STEPS : REFRIGERANT_STEPS;
  drawHeading(pdf, 'Installation and start-up', 26);
  pdf.text(`Models ${family.models.map(({ partNo }) => partNo).join(', ')}`);
  drawCabinet(pdf, family.category);
  drawSection(pdf, '1. Safety', [
    'Only a licensed technician may install or service this equipment.',
    'Disconnect and lock out all power before removing a panel. There may be more than one supply.',
    'Capacitors hold a charge after the power is off. Discharge them before touching the terminals.',
    'Local codes take precedence over these instructions.',
  ]);
  drawSection(pdf, '2. Location', [
    'Inspect the unit for shipping damage before removing it from the pallet.',
    'Set it on a level surface that carries its weight and drains freely.',
    'Leave 30 in clear at the service panel, and keep every air opening unobstructed.',
  ]);

  pdf.addPage();
  drawSection(pdf, '3. Piping', steps.piping);
  drawSection(pdf, '4. Electrical connections', [
    'Confirm that the supply matches the nameplate voltage and phase.',
    'Size the wire for the minimum circuit ampacity, and never exceed the maximum breaker.',
    'Mount a disconnect within sight of the unit, and ground the cabinet at the lug provided.',
  ]);
  drawSpecTable(pdf, family);

  pdf.addPage();
  drawSection(pdf, '5. Start-up', steps.startUp);
  drawTable(pdf, 'Start-up record', [
    ['Reading', 'At start-up', 'After 15 minutes'],
    ...['Supply voltage', 'Total current', ...steps.readings].map((reading) => [reading, '', '']),
  ]);

  pdf.addPage();
  drawWiringDiagram(pdf, family);
};
