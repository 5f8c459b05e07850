import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconTile,
  Tag,
  Text,
  TouchableCard,
} from '../../../components/ui';
import type { Disruption } from '../../../domain/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinSpokenParts } from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import type { DisruptionCardModel } from '../disruptionCardModel';

interface DisruptionCardProps extends DisruptionCardModel {
  onPress: (disruption: Disruption) => void;
}

export const DisruptionCard = memo(function DisruptionCard({
  disruption,
  category,
  periodText,
  relevanceText,
  onPress,
}: DisruptionCardProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { section, title } = disruption;
  const typeText = t(`disruptions.type.${category}`);

  return (
    <TouchableCard
      accessibilityLabel={joinSpokenParts([
        typeText,
        section,
        title,
        periodText,
        relevanceText,
      ])}
      isHighlighted={relevanceText !== null}
      onPress={() => onPress(disruption)}
      style={styles.card}
    >
      {!hasLargeText && <IconTile {...CATEGORY_APPEARANCE[category]} />}
      <View style={styles.texts}>
        <Text variant="rowTitle">{section || title}</Text>
        {section !== '' && section !== title && (
          <Text color="secondaryText" numberOfLines={3}>
            {title}
          </Text>
        )}
        <Text variant="caption" color="captionText">
          {periodText ?? typeText}
        </Text>
        {relevanceText && (
          <View style={styles.relevance}>
            <Tag label={relevanceText} severity="primary" />
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} color="captionText" />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  relevance: { flexDirection: 'row', marginTop: spacing.xs },
});
