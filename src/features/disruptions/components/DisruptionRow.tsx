import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, Tag, Text, Touchable } from '../../../components/ui';
import type { DisruptionSelection } from '../../../domain/disruptions/disruptionList';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import {
  describeDisruption,
  formatSpokenDisruption,
} from '../../../i18n/describeDisruption';
import {
  bindNumbersToUnits,
  joinCaptionParts,
  joinSpokenParts,
} from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import { getDisruptionAppearance } from '../disruptionAppearance';

interface DisruptionRowProps extends DisruptionSelection {
  relevanceText?: string | null;
  now: number;
  onPress: (disruptionId: string) => void;
}

export const DisruptionRow = memo(function DisruptionRow({
  disruption,
  phase,
  relevanceText,
  now,
  onPress,
}: DisruptionRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const description = describeDisruption({ disruption, phase }, now);
  const { typeText, heading, summary, locationText, periodText } = description;
  // With large text there is no icon to show the type.
  const caption = hasLargeText
    ? joinCaptionParts([typeText, periodText])
    : (periodText ?? typeText);

  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        formatSpokenDisruption(description),
        relevanceText,
      ])}
      onPress={() => onPress(disruption.id)}
      style={styles.row}
    >
      {!hasLargeText && (
        <IconTile {...getDisruptionAppearance(disruption, now)} />
      )}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.headingText}>
            {heading}
          </Text>
          <Icon icon={ChevronRight} color="captionText" />
        </View>
        {summary && <Text color="secondaryText">{summary}</Text>}
        {locationText && (
          <Text variant="caption" color="captionText">
            {locationText}
          </Text>
        )}
        <Text variant="caption" color="captionText">
          {bindNumbersToUnits(caption)}
        </Text>
        {relevanceText && (
          <View style={styles.relevance}>
            <Tag label={relevanceText} severity="primary" />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', gap: spacing.xs },
  headingText: { flex: 1 },
  relevance: { flexDirection: 'row', marginTop: spacing.xs },
});
