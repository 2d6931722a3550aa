import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LocaleProvider } from '@redlane/common/locales/LocaleProvider';
import { createTranslator } from '@redlane/common/locales/translator';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (pickerProps) => <View testID="native-picker" {...pickerProps} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const PICKED_DAY = new Date('2027-06-01T07:00:00Z');
const PICKED_TIME = new Date('2027-06-01T12:30:00Z');

function buildPicker(onConfirm = jest.fn()) {
  return (
    <LocaleProvider t={createTranslator('en')} language="en" timeZone="Europe/Paris">
      <DateTimePicker
        title="Start"
        mode="datetime"
        value={new Date(0)}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </LocaleProvider>
  );
}

function getNativeOptions() {
  return Platform.OS === 'ios'
    ? screen.getByTestId('native-picker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

const changeValue = (value) => act(() => getNativeOptions().onValueChange({}, value));

describe('the native date and time picker', () => {
  it("works in the organization's time zone", async () => {
    await render(buildPicker());

    expect(getNativeOptions().timeZoneName).toBe('Europe/Paris');
  });

  it('confirms once, after the day and the time are picked', async () => {
    const onConfirm = jest.fn();
    await render(buildPicker(onConfirm));

    await changeValue(PICKED_DAY);
    await changeValue(PICKED_TIME);
    if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it('opens no further dialog when the screen under it renders again', async () => {
    await render(buildPicker());
    DateTimePickerAndroid.open.mockClear();

    await screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });
});
