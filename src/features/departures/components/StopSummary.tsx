import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Tag,
  Text,
  Touchable,
  type Action,
  type TagProps,
} from '../../../components/ui';
import { joinSpokenParts } from '../../../i18n/formatText';
import { sizes, spacing } from '../../../theme';

interface StopSummaryProps extends PropsWithChildren {
  stopName: string;
  /** Follows the name in the heading. */
  headingDetails: ReactNode;
  /** Stays beside the chevron when the name wraps. */
  trailingDetails?: ReactNode;
  spokenDetails: string;
  /** What a screen reader says for `children`. */
  spokenText: string;
  /** Marks data that is older than that of the rest of the list. */
  ageTag: TagProps | null;
  toggle: Action | null;
  onPress: () => void;
}

/** A stop in a list: its heading and `children` are one control, which opens its board. */
export function StopSummary({
  stopName,
  headingDetails,
  trailingDetails,
  spokenDetails,
  spokenText,
  ageTag,
  toggle,
  onPress,
  children,
}: StopSummaryProps): ReactElement {
  const spokenHeading = joinSpokenParts([
    stopName,
    spokenDetails,
    ageTag?.label,
  ]);
  return (
    <>
      <Touchable
        accessibilityLabel={`${spokenHeading}. ${spokenText}`}
        onPress={onPress}
        style={[styles.summary, toggle && styles.summaryAboveToggle]}
      >
        <View style={styles.heading}>
          <View style={styles.headingTexts}>
            <Text variant="rowTitle" style={styles.name}>
              {stopName}
            </Text>
            {headingDetails}
          </View>
          {trailingDetails}
          <Icon icon={ChevronRight} color="captionText" />
        </View>
        {children}
        {ageTag && (
          <View style={styles.ageTag}>
            <Tag {...ageTag} />
          </View>
        )}
      </Touchable>
      {toggle && (
        <Touchable
          accessibilityLabel={joinSpokenParts([toggle.label, stopName])}
          onPress={toggle.onPress}
          style={styles.toggle}
        >
          <Text variant="label" color="primaryText">
            {toggle.label}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  summaryAboveToggle: { paddingBottom: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
  },
  name: { flexShrink: 1 },
  // The tag lies over the top edge, so that it moves no row when it appears.
  ageTag: {
    position: 'absolute',
    top: -spacing.sm,
    right: spacing.lg,
    left: spacing.lg,
    alignItems: 'flex-end',
  },
  toggle: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
