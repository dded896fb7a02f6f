import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { RuntimeContext } from '@/hooks/useRuntime';

import { PickerDialog } from '../PickerDialog';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Confirms the dialog without moving the picker, and returns the confirmed value. */
function confirmInitialValue(dialogProps) {
  const DateTimePicker = jest.fn(() => null);
  const onConfirm = jest.fn();
  render(
    <RuntimeContext value={{ services: { DateTimePicker } }}>
      <PickerDialog title="Title" onConfirm={onConfirm} onClose={jest.fn()} {...dialogProps} />
    </RuntimeContext>,
  );
  const [{ value, onChange }] = DateTimePicker.mock.lastCall;
  if (Platform.OS === 'android') onChange(value);
  else fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return onConfirm.mock.lastCall[0];
}

describe('PickerDialog', () => {
  it.each([
    ['2027-01-01', '2027-01-05'],
    ['2027-01-07', '2027-01-07'],
    ['2027-02-01', '2027-01-10'],
  ])('confirms %s as %s within its limits', (initialValue, expectedDate) => {
    expect(
      confirmInitialValue({
        mode: 'date',
        initialValue,
        minDate: '2027-01-05',
        maxDate: '2027-01-10',
      }),
    ).toBe(expectedDate);
  });

  it('confirms a time as HH:mm', () => {
    expect(confirmInitialValue({ mode: 'time', initialValue: '07:05' })).toBe('07:05');
  });
});
