import { expect } from '@playwright/test';
import { DESTINATION, PICKUP } from '../../../test/support/reservations.js';

/** Types in a combobox, and chooses the first option that holds the text. */
export async function chooseOption(page, comboboxName, text) {
  await page.getByRole('combobox', { name: comboboxName }).last().fill(text);
  await page.getByRole('option', { name: text }).first().click();
}

/** Opens a new reservation from PICKUP to DESTINATION, waits for the suggested end, and returns the dialog. */
export async function openFilledForm(page) {
  await page.getByRole('banner').getByRole('button', { name: 'New reservation' }).click();
  await chooseOption(page, 'Pickup address', PICKUP.address);
  await chooseOption(page, 'Destination', DESTINATION.address);
  const form = page.getByRole('dialog');
  await expect(form).toContainText('The end is suggested');
  return form;
}

export function getPanel(page) {
  return page.getByRole('complementary');
}

/** Types `date` (DD/MM/YYYY) and `time` (HH:mm) in the date and time field that has this label. */
export async function fillDateTime(form, label, date, time) {
  const [hours, minutes] = time.split(':');
  await form.getByLabel(label, { exact: true }).fill(date);
  await form.getByLabel(`${label}, hours`).fill(hours);
  await form.getByLabel(`${label}, minutes`).fill(minutes);
}
