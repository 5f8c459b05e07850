import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_INSET = (sizes.touchTarget - sizes.chip) / 2;
const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  segments: {
    value: Value;
    label: string;
    icon?: LucideIcon;
    accessibilityLabel?: string;
  }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  /**
   * Sizes the segments to their labels, for a control that shares a row. Yoga
   * gives a view with growing children all of the available width.
   */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  segments,
  selectedValue,
  onChange,
  isCompact,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isFullWidth = useHasLargeText() || !isCompact;
  return (
    <View
      accessibilityRole="radiogroup"
      style={[styles.control, isFullWidth && styles.fullWidth, style]}
    >
      <View style={styles.track} />
      {segments.map(({ value, label, icon, accessibilityLabel = label }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'text' : 'captionText';
        return (
          <Touchable
            key={label}
            accessibilityRole="radio"
            accessibilityLabel={accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.touchTarget, isFullWidth && styles.growing]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {icon && <Icon icon={icon} size="sm" color={color} />}
              <Text variant="label" color={color} style={styles.label}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  control: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
  },
  fullWidth: { width: '100%' },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.input,
    backgroundColor: colors.screenBackground,
  },
  touchTarget: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: TRACK_INSET + TRACK_PADDING,
  },
  growing: { flexGrow: 1 },
  segment: {
    minHeight: sizes.chip - 2 * TRACK_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.raisedBackground },
  label: { flexShrink: 1, textAlign: 'center' },
}));
