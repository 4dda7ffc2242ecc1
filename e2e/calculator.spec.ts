import type { Page } from '@playwright/test';
import { captureScreens, expect, setOffline, test } from './support';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name });
const getResult = (page: Page) => page.getByRole('status', { name: 'Result' });
const selectOption = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();

async function selectRefrigerant(page: Page, name: string) {
  await getButton(page, /^Refrigerant:/).click();
  // A sheet gets its role, and the focus, once it has faded in.
  await expect(page.getByRole('dialog', { name: 'Refrigerant' })).toBeVisible();
  await selectOption(page, new RegExp(`^${name}\\b`));
  // The sheet holds the focus until it has faded out.
  await expect(getButton(page, `Refrigerant: ${name}`)).toBeFocused();
}

async function enterSuperheat(page: Page, pressure: string, temperature: string) {
  await selectOption(page, 'Superheat');
  await getField(page, 'Suction pressure').fill(pressure);
  await getField(page, 'Suction line temp').fill(temperature);
}

test.beforeEach(({ page }) => page.goto('/calculator'));

test('acceptance check 1: R-410A at 118 psig shows a dew temperature, and only Save fills History', async ({
  page,
}) => {
  await selectRefrigerant(page, 'R-410A');
  await getField(page, 'Pressure').click();
  await page.keyboard.type('118');
  await expect(getResult(page)).toContainText(/Dew \(vapor\)39\.8 °F.*Bubble \(liquid\)39\.7 °F/);
  await captureScreens(page, 'calculator-blend');
  await getButton(page, 'History').click();
  await expect(page.getByText('No saved readings yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'History').click();
  await expect(page.getByRole('group', { name: 'R-410A reading' })).toContainText('39.8 °F');
});

test('acceptance check 2: R-22 at 68.5 psig and 52 °F has 12.0 °F of superheat', async ({ page }) => {
  await selectRefrigerant(page, 'R-22');
  await setOffline(page, true);
  await enterSuperheat(page, '68.5', '52');
  await expect(getResult(page).getByText('12.0 °F', { exact: true })).toBeVisible();
  await expect(getResult(page)).toContainText('52.0 °F line − 40.0 °F saturation (dew)');
  await expect(getResult(page)).not.toContainText('Check readings');
  await captureScreens(page, 'calculator-superheat');
});

test('acceptance check 3: a liquid line above saturation gives negative subcooling and a warning', async ({
  page,
}) => {
  await selectRefrigerant(page, 'R-22');
  await selectOption(page, 'Subcooling');
  await getField(page, 'Liquid pressure').fill('195.9');
  await getField(page, 'Liquid line temp').fill('105');
  await expect(getResult(page).getByText('-5.0 °F', { exact: true })).toBeVisible();
  await expect(page.getByText('Check readings: negative value', { exact: true })).toBeVisible();
  await captureScreens(page, 'calculator-negative');
});

test('converts typed values without drift, and keeps the result in view above a keyboard', async ({
  page,
}) => {
  await enterSuperheat(page, '118,25', '52');
  await selectOption(page, 'kPa, °C');
  await expect(getField(page, 'Suction pressure, kPa')).toHaveValue('815.3');
  await expect(getField(page, 'Suction line temp, °C')).toHaveValue('11.1');
  await expect(getResult(page)).toContainText(/^6\.7 °C/);
  await selectOption(page, 'psig, °F');
  await expect(getField(page, 'Suction pressure, psig')).toHaveValue('118.25');

  const temperatureField = getField(page, 'Suction line temp');
  await temperatureField.click({ position: { x: 20, y: 15 } });
  await page.setViewportSize({ width: 360, height: 400 });
  await expect(page.getByRole('img', { name: /Saturation curve/ })).toBeHidden();
  await expect(temperatureField).toBeFocused();
  await expect(temperatureField).toBeInViewport({ ratio: 1 });
  await expect(getResult(page)).toBeInViewport({ ratio: 1 });
  await captureScreens(page, 'calculator-keyboard');
});

test('finds a refrigerant by name, shows a vacuum in inHg and refuses input outside the table', async ({
  page,
}) => {
  await getButton(page, /^Refrigerant:/).click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('isobutane');
  await page.getByRole('dialog').getByRole('radio').click();
  await expect(page.getByText('A3 · Highly flammable')).toBeVisible();
  await selectOption(page, 'T→P');
  await getField(page, 'Temperature').fill('40');
  await getButton(page, 'Change sign of Temperature').click();
  await expect(getResult(page)).toContainText(/-10\.5 psig21\.4 inHg vacuum/);
  await captureScreens(page, 'calculator-vacuum');
  await getButton(page, 'Decrease Temperature').click();
  await expect(page.getByText('Outside table range', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Save reading')).toBeDisabled();
  await captureScreens(page, 'calculator-out-of-range');
  await getButton(page, /^Refrigerant:/).click();
  await expect(page.getByRole('radiogroup', { name: 'Recent' })).toContainText('R-600a');
  await captureScreens(page, 'calculator-picker');
});

test('edits and deletes readings, and keeps both changes across a reload', async ({ page }) => {
  const readings = page.getByRole('group', { name: /reading$/ });
  for (const [temperature, jobNote] of [
    ['52', 'Attic unit'],
    ['60', 'Rooftop 2'],
  ] as const) {
    await enterSuperheat(page, '118', temperature);
    await getButton(page, 'Save reading').click();
    await getField(page, 'Job note').fill(jobNote);
    await captureScreens(page, 'calculator-saved');
    // Rotating to the two-column layout and back keeps the sheet and its text.
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByText('History', { exact: true })).toBeVisible();
    await page.setViewportSize({ width: 390, height: 844 });
    await getButton(page, 'Save note').click();
  }
  await getButton(page, 'History').click();
  await expect(readings).toHaveText([/20\.2 °F.*Rooftop 2/, /12\.2 °F.*Attic unit/]);

  await readings.last().getByRole('button', { name: 'Edit reading' }).click();
  await expect(page.getByRole('dialog', { name: 'Edit reading' })).toBeVisible();
  await selectRefrigerant(page, 'R-22');
  await getField(page, 'Suction pressure').fill('68.5');
  await getField(page, 'Job note').fill('Attic unit, after charge');
  await captureScreens(page, 'history-edit');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save changes').click();
  await page.reload();
  await expect(readings).toHaveText([/Rooftop 2/, /R-22.*12\.0 °F.*Attic unit, after charge/]);

  await readings.first().getByRole('button', { name: 'Delete reading' }).click();
  await captureScreens(page, 'history-delete');
  await getButton(page, 'Delete').click();
  await expect(readings).toHaveCount(1);
  await page.reload();
  await expect(readings).toHaveText([/Attic unit, after charge/]);
});

test('asks once for the elevation at a high store, and saves it with a reading and its target', async ({
  technicianPage: page,
  backend,
}) => {
  await backend.database.updateTable('stores').set({ elevationFt: 5280 }).execute();
  await page.clock.fastForward('15:00');
  await page.goto('/calculator');
  await expect(getField(page, 'Job site elevation, ft')).toHaveValue('5280');
  await captureScreens(page, 'calculator-elevation');
  await getButton(page, 'Use this elevation').click();
  await page.reload();
  await selectRefrigerant(page, 'R-404A');
  await getField(page, 'Pressure').fill('16');
  await expect(getResult(page)).toContainText('Dew (vapor)-23.9 °F');

  await selectRefrigerant(page, 'R-410A');
  await enterSuperheat(page, '118', '60');
  await selectOption(page, 'Fixed orifice');
  await getField(page, 'Indoor wet bulb').fill('63');
  await getField(page, 'Outdoor temp').fill('104');
  await expect(getResult(page)).toContainText('No target in these conditions');
  await getField(page, 'Indoor wet bulb').fill('66');
  await getField(page, 'Outdoor temp').fill('95');
  await expect(getResult(page)).toContainText(/21\.3 °F.*Target 10 ± 5 °F.*Above target/);
  await captureScreens(page, 'calculator-target');
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Elevation: 5,280 ft').click();
  await getButton(page, 'Use sea level').click();
  await expect(getResult(page)).toContainText('20.2 °F');
  await selectOption(page, 'TXV');
  await getButton(page, /^Charge by subcooling/).click();
  await getField(page, 'Liquid pressure').fill('318.5');
  await getField(page, 'Liquid line temp').fill('91');
  await getField(page, 'Target subcooling').fill('10');
  await expect(getResult(page)).toContainText(/Target 10 ± 3 °F.*On target/);
  await captureScreens(page, 'calculator-subcooling-target');
  await getButton(page, 'History').click();
  await expect(page.getByRole('group', { name: 'R-410A reading' })).toContainText(
    /21\.3 °F.*5,280 ft.*Above target/,
  );
  await captureScreens(page, 'history');
});
