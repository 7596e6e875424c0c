import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../android-date-time-picker';
import { IosDateTimePicker } from '../ios-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-04T20:15');
const CHANGE_EVENT = {
  nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: -300 },
};

function buildProps() {
  return {
    label: 'When',
    mode: 'datetime' as const,
    initialValue: new Date('2027-01-07T12:00'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('Android asks for the date and then the time on that date', async () => {
  const props = buildProps();
  render(<AndroidDateTimePicker {...props} />);
  await act(async () =>
    getOpenDialog().onValueChange?.(CHANGE_EVENT, new Date('2027-01-04T12:00')),
  );
  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-04T12:00'),
  });

  await act(async () =>
    getOpenDialog().onValueChange?.(CHANGE_EVENT, PICKED_DATE),
  );
  expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

test('dismissing the Android dialog cancels', async () => {
  const props = buildProps();
  render(<AndroidDateTimePicker {...props} />);
  await act(async () => getOpenDialog().onDismiss?.());

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('iOS confirms the value that the wheel was left on', () => {
  const props = buildProps();
  render(<IosDateTimePicker {...props} />);
  fireEvent(
    screen.UNSAFE_getByProps({ display: 'spinner' }),
    'valueChange',
    CHANGE_EVENT,
    PICKED_DATE,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});
