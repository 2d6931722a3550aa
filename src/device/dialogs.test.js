import { Alert } from 'react-native';
import { dialogs } from './dialogs';

function openConfirmation() {
  const alertSpy = jest.spyOn(Alert, 'alert');
  const answerPromise = dialogs.requestConfirmation({
    title: 'Discard?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { answerPromise, buttons, options };
}

describe('the native confirmation', () => {
  it.each([
    ['Discard', true],
    ['Keep', false],
  ])('answers the %s button with %s', async (label, expectedAnswer) => {
    const { answerPromise, buttons } = openConfirmation();

    buttons.find(({ text }) => text === label).onPress();

    expect(await answerPromise).toBe(expectedAnswer);
  });

  it('answers false when it is dismissed', async () => {
    const { answerPromise, options } = openConfirmation();

    options.onDismiss();

    expect(await answerPromise).toBe(false);
  });
});
