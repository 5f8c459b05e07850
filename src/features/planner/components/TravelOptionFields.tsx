import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  SegmentedControl,
  Text,
  Touchable,
  Switch,
} from '../../../components/ui';
import { EXTRA_TRANSFER_MINUTE_CHOICES } from '../../../domain/journeys/travelOptions';
import { WALKING_SPEEDS, type TravelOptions } from '../../../domain/types';
import { formatDuration } from '../../../i18n/formatTime';
import { sizes, spacing } from '../../../theme';
import { ModePicker } from './ModePicker';

function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text weight="semiBold" accessibilityRole="header">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface TravelOptionFieldsProps {
  options: TravelOptions;
  onChange: (options: TravelOptions) => void;
}

/** The options that hold for every journey. */
export function TravelOptionFields({
  options,
  onChange,
}: TravelOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isDirectOnly } = options;

  return (
    <>
      <Section title={t('planner.options.modes')}>
        <ModePicker options={options} onChange={onChange} />
      </Section>
      <Section title={t('planner.options.walkingSpeed.title')}>
        <SegmentedControl
          segments={WALKING_SPEEDS.map(value => ({
            value,
            label: t(`planner.options.walkingSpeed.${value}`),
          }))}
          selectedValue={options.walkingSpeed}
          onChange={walkingSpeed => onChange({ ...options, walkingSpeed })}
        />
      </Section>
      <Section title={t('planner.options.transferTime')}>
        <SegmentedControl
          segments={EXTRA_TRANSFER_MINUTE_CHOICES.map(minutes => ({
            value: minutes,
            label:
              minutes === 0
                ? t('planner.options.noTransferTime')
                : `+${formatDuration(minutes)}`,
          }))}
          selectedValue={options.extraTransferMinutes}
          onChange={extraTransferMinutes =>
            onChange({ ...options, extraTransferMinutes })
          }
        />
        <Touchable
          accessibilityRole="switch"
          accessibilityLabel={t('planner.options.directOnly')}
          aria-checked={isDirectOnly}
          onPress={() => onChange({ ...options, isDirectOnly: !isDirectOnly })}
          style={styles.switchRow}
        >
          <Text weight="semiBold" style={styles.switchLabel}>
            {t('planner.options.directOnly')}
          </Text>
          <View aria-hidden style={styles.switch}>
            <Switch value={isDirectOnly} />
          </View>
        </Touchable>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  switchRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  switchLabel: { flex: 1 },
  // The whole row is the touch target.
  switch: { pointerEvents: 'none' },
});
