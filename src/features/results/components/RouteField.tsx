import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import type { JourneySearch } from '../../../domain/types';
import {
  formatEndLabel,
  formatShortEndLabel,
} from '../../../i18n/formatJourney';
import { joinSpokenParts } from '../../../i18n/formatText';
import {
  createStylesHook,
  estimateLongestWordWidth,
  estimateTextWidth,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';

/** The back and swap buttons, the arrow and the margins, in dp. */
const NON_TEXT_WIDTH = 154;

export interface RouteFieldProps {
  search: JourneySearch;
  onEditEnd: (field: JourneyEndField) => void;
  onSwap: () => void;
}

/** Both ends of a search. Long names get smaller, then wrap between words, then stack. */
export function RouteField({
  search,
  onEditEnd,
  onSwap,
}: RouteFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const availableWidth = width - NON_TEXT_WIDTH;
  const names = {
    from: formatShortEndLabel(search.from),
    to: formatShortEndLabel(search.to),
  };
  const lineWidth =
    estimateTextWidth(names.from + names.to, 'body') * textScale;
  const variant = lineWidth <= availableWidth ? 'body' : 'caption';
  const getMinWidth = (field: JourneyEndField): number =>
    Math.max(
      sizes.touchTarget,
      estimateLongestWordWidth(names[field], variant) * textScale,
    );
  const isStacked = getMinWidth('from') + getMinWidth('to') > availableWidth;

  function renderEnd(field: JourneyEndField): ReactElement {
    return (
      <Touchable
        accessibilityLabel={joinSpokenParts([
          t(`planner.field.${field}`),
          formatEndLabel(search[field]),
        ])}
        onPress={() => onEditEnd(field)}
        style={[
          styles.end,
          !isStacked && { minWidth: getMinWidth(field) },
          field === 'to' && styles.destination,
        ]}
      >
        <Text
          variant={variant}
          weight="semiBold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {names[field]}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, styles.field]}>
      <View style={[styles.row, styles.ends, isStacked && styles.stacked]}>
        {renderEnd('from')}
        <Icon icon={ArrowRight} size="sm" color="captionText" />
        {renderEnd('to')}
      </View>
      <IconButton
        icon={ArrowLeftRight}
        color="primaryText"
        accessibilityLabel={t('planner.swap')}
        onPress={onSwap}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  ends: { columnGap: spacing.sm },
  stacked: { flexWrap: 'wrap' },
  end: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  destination: { flexGrow: 1 },
}));
