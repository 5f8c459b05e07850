import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerProps } from '../../services';
import { createPickerProps } from './createPickerProps';

export function IosTimePicker(props: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...createPickerProps(props)}
      display="spinner"
      // iOS has no is24Hour option; the locale selects the 24-hour wheel.
      locale="nl-NL"
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
