import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  Text,
  Touchable,
  type TouchableProps,
} from '../../../../components/ui';
import {
  bindNumbersToUnits,
  joinCaptionParts,
  joinSpokenParts,
} from '../../../../i18n/formatText';
import { sizes, spacing } from '../../../../theme';

interface DisclosureRowProps extends Pick<TouchableProps, 'style' | 'onPress'> {
  icon?: LucideIcon;
  captionParts: string[];
  isExpanded: boolean;
}

/** Shows or hides further rows of the timeline. */
export function DisclosureRow({
  icon,
  captionParts,
  isExpanded,
  style,
  onPress,
}: DisclosureRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={joinSpokenParts(captionParts)}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {icon && <Icon icon={icon} size="sm" color="captionText" />}
      <Text variant="caption" color="captionText" style={styles.text}>
        {bindNumbersToUnits(joinCaptionParts(captionParts))}
      </Text>
      <Icon
        icon={isExpanded ? ChevronUp : ChevronDown}
        size="sm"
        color="captionText"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  text: { flexShrink: 1 },
});
