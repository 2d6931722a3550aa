import { screen } from '@testing-library/react-native';
import { tapControl, typeInto } from './gestures';
import { launchPhone } from './phone';

/** Launches the app and waits on the report list for its first page. */
export async function openReportList(user, launchOptions) {
  const phone = await launchPhone({ user, ...launchOptions });
  await tapControl('Reports');
  await screen.findAllByText(/^(No reports yet|Synced|Pending)$/);
  return phone;
}

export async function startReport(title) {
  await tapControl('New report');
  await typeInto('Title', title);
}

/** Takes a photo, which becomes the form's `number`th. */
export async function takePhoto(number) {
  await tapControl('Take photo');
  await screen.findByRole('button', { name: `Remove photo ${number}` });
}
