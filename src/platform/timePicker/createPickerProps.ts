import type { TimePickerProps } from '../../services';

interface PickerProps {
  mode: 'time';
  timeZoneName: string;
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/**
 * The library exchanges instants. A fixed date in GMT keeps the clock time
 * independent of the device's time zone and its daylight saving transitions.
 */
export function createPickerProps({
  value,
  onChange,
}: TimePickerProps): PickerProps {
  return {
    mode: 'time',
    timeZoneName: 'GMT',
    value: new Date(Date.UTC(2000, 0, 1, value.hour, value.minute)),
    onValueChange: (_event, date) =>
      onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() }),
  };
}
