import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../components/ui';
import type { TimePickerProps } from '../../services';
import { createStylesHook, radii, spacing } from '../../theme';
import { createPickerProps } from './createPickerProps';

/** Android has no inline time picker, so a button opens its dialog. */
export function AndroidTimePicker(props: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const timeText = [props.value.hour, props.value.minute]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

  return (
    <Touchable
      accessibilityLabel={t('device.changeTimeLabel', { time: timeText })}
      style={styles.button}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...createPickerProps(props),
          is24Hour: true,
        })
      }
    >
      <Text variant="display" isTabular>
        {timeText}
      </Text>
      <Text variant="label" color="primaryText">
        {t('device.changeTime')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.inputBackground,
  },
}));
