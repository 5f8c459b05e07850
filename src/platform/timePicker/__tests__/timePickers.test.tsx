import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../../i18n/i18n';
import { AndroidTimePicker } from '../AndroidTimePicker';
import { IosTimePicker } from '../IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = { hour: 2, minute: 30 };
const EXPECTED_PROPS = {
  mode: 'time',
  timeZoneName: 'GMT',
  value: new Date('2000-01-01T02:30:00Z'),
};

test('IosTimePicker shows value on a Dutch wheel in GMT', () => {
  render(<IosTimePicker value={VALUE} onChange={jest.fn()} />);

  expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
    ...EXPECTED_PROPS,
    display: 'spinner',
    locale: 'nl-NL',
  });
});

test('IosTimePicker passes the selected clock time to onChange', () => {
  const onChange = jest.fn();
  render(<IosTimePicker value={VALUE} onChange={onChange} />);
  const [{ onValueChange }] = DateTimePicker.mock.lastCall;

  onValueChange({}, new Date('2000-01-01T23:05:00Z'));

  expect(onChange).toHaveBeenCalledWith({ hour: 23, minute: 5 });
});

test('AndroidTimePicker opens a 24-hour dialog at value', () => {
  render(
    <I18nextProvider i18n={i18n}>
      <AndroidTimePicker value={VALUE} onChange={jest.fn()} />
    </I18nextProvider>,
  );

  fireEvent.press(
    screen.getByRole('button', { name: 'Tijd wijzigen, nu 02:30' }),
  );

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    ...EXPECTED_PROPS,
    is24Hour: true,
  });
});
