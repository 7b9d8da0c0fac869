import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeDateTimePicker } from '@/dev/fakes/fake-date-time-picker';
import { renderWithProviders } from '@/test/render-with-providers';

import { DateTimeField } from './date-time-field';

test.each([
  { mode: 'date', pattern: 'yyyy-MM-dd', input: '2027-02-01', expected: '2027-02-01T09:00' },
  { mode: 'time', pattern: 'HH:mm', input: '13:30', expected: '2027-01-14T13:30' },
])('changes only the $mode of the value', async ({ mode, pattern, input, expected }) => {
  const onChange = jest.fn();
  await renderWithProviders(
    <DateTimeField
      label="Start"
      mode={mode}
      value={new Date('2027-01-14T09:00')}
      onChange={onChange}
    />,
    { services: { DateTimePicker: FakeDateTimePicker } },
  );
  await userEvent.press(screen.getByRole('button', { name: /Start/ }));

  fireEvent.changeText(screen.getByLabelText(pattern), input);
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(new Date(expected));
});
