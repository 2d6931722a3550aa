import { LocaleProvider } from '@redlane/common/locales/LocaleProvider';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: (pickerProps) => <View testID="native-picker" {...pickerProps} /> };
});

const PICKED_DAY = new Date('2027-06-01T07:00:00Z');
const PICKED_TIME = new Date('2027-06-01T12:30:00Z');

async function renderPicker() {
  const onConfirm = jest.fn();
  await render(
    <LocaleProvider language="en" timeZone="Europe/Paris">
      <DateTimePicker
        title="Start"
        mode="datetime"
        value={new Date(0)}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </LocaleProvider>,
  );
  return onConfirm;
}

function changeValue(value) {
  return fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, value);
}

describe('the native date and time picker', () => {
  it("works in the organization's time zone", async () => {
    await renderPicker();

    expect(screen.getByTestId('native-picker')).toHaveProp('timeZoneName', 'Europe/Paris');
  });

  it('confirms once, after the day and the time are picked', async () => {
    const onConfirm = await renderPicker();

    await changeValue(PICKED_DAY);
    await changeValue(PICKED_TIME);
    if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });
});
