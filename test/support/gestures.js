import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

// Each gesture first waits for its control to appear.

/** Taps the enabled control whose label, or whole text, matches `name`. */
export async function tapControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the named SelectField and picks an option. */
export async function selectOption(label, optionName) {
  await tapControl(label);
  await tapControl(optionName, 'radio');
}

/** Opens the named DateField or DateTimeField and picks `instant`. */
export async function pickTime(label, instant) {
  await tapControl(label);
  await fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', new Date(instant));
}

/** By label, because Testing Library does not know the role of Android's switch. */
export async function setSwitch(label, value) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function pullToRefresh() {
  const findVisibleList = () =>
    screen.container.queryAll((element) => Boolean(element.props.refreshControl)).at(-1);
  await waitFor(() => expect(findVisibleList()).toBeDefined());
  await findVisibleList().props.refreshControl.props.onRefresh();
}

/** Android's back button, which closes the top sheet if there is one. */
export function pressBackButton() {
  const sheet = screen.container.queryAll((element) => Boolean(element.props.onRequestClose)).at(-1);
  if (sheet) return fireEvent(sheet, 'requestClose');
  return BackHandler.addEventListener.mock.lastCall[1]();
}
