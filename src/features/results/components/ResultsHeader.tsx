import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bike from 'lucide-react-native/icons/bike';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Chip,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time/time';
import type { JourneySearch } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import {
  formatEndLabel,
  formatShortEndLabel,
} from '../../../i18n/formatJourney';
import { joinSpokenParts } from '../../../i18n/formatText';
import { formatDayAndTime } from '../../../i18n/formatTime';
import {
  createStylesHook,
  estimateLongestWordWidth,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import { ChipBar } from '../../journeys';
import { formatPlanTime } from '../../planner';

/** The two buttons, the arrow and the margins beside the ends, in dp. */
const NON_TEXT_WIDTH = 154;

interface ResultsHeaderProps {
  search: JourneySearch;
  hasBike: boolean;
  activeOptionCount: number;
  onBack: () => void;
  onEditEnd: (field: JourneyEndField) => void;
  onSwap: () => void;
  onEditTime: () => void;
  onToggleBike: () => void;
  onEditOptions: () => void;
}

export function ResultsHeader({
  search,
  hasBike,
  activeOptionCount,
  onBack,
  onEditEnd,
  onSwap,
  onEditTime,
  onToggleBike,
  onEditOptions,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  // Only the name of the day depends on the current time.
  const now = useCurrentTime(HOUR_MS);
  const timeLabel = formatPlanTime(search, now, formatDayAndTime);
  const viaLabel =
    search.via && t('planner.via', { stopName: search.via.name });
  const { width, fontScale } = useWindowDimensions();
  const [minFromWidth, minToWidth] = [search.from, search.to].map(
    end =>
      estimateLongestWordWidth(formatShortEndLabel(end), 'body') *
      Math.min(fontScale, MAX_BAR_FONT_SCALE),
  );
  // Side by side, the names wrap between words. Without space for that, the ends stack.
  const isStacked = minFromWidth + minToWidth > width - NON_TEXT_WIDTH;

  function renderEnd(
    field: JourneyEndField,
    minTextWidth: number,
  ): ReactElement {
    return (
      <Touchable
        accessibilityLabel={joinSpokenParts([
          t(`planner.field.${field}`),
          formatEndLabel(search[field]),
        ])}
        onPress={() => onEditEnd(field)}
        style={[
          styles.end,
          !isStacked && { minWidth: Math.max(sizes.touchTarget, minTextWidth) },
          field === 'to' && styles.destination,
        ]}
      >
        <Text weight="semiBold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatShortEndLabel(search[field])}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ paddingTop }}>
      <View style={styles.row}>
        {/* The screen has no visible title. */}
        <View
          accessible
          accessibilityRole="header"
          accessibilityLabel={t('journeys.results.title')}
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
        <View style={[styles.row, styles.route]}>
          <View
            style={[styles.ends, styles.row, isStacked && styles.stackedEnds]}
          >
            {renderEnd('from', minFromWidth)}
            <Icon icon={ArrowRight} size="sm" color="captionText" />
            {renderEnd('to', minToWidth)}
          </View>
          <IconButton
            icon={ArrowLeftRight}
            color="primaryText"
            accessibilityLabel={t('planner.swap')}
            onPress={onSwap}
          />
        </View>
      </View>
      <ChipBar>
        <Chip
          icon={Clock}
          trailingIcon={ChevronDown}
          label={timeLabel}
          accessibilityLabel={t('planner.time.spokenButton', {
            time: timeLabel,
          })}
          isSelected={search.time !== null}
          onPress={onEditTime}
        />
        <Chip
          icon={Bike}
          label={t('planner.streetMode.bike')}
          isSelected={hasBike}
          onPress={onToggleBike}
        />
        <Chip
          icon={viaLabel ? Waypoints : SlidersHorizontal}
          label={viaLabel ?? t('journeys.results.options')}
          accessibilityLabel={joinSpokenParts([
            t('planner.options.spokenButton', { count: activeOptionCount }),
            viaLabel,
          ])}
          isSelected={activeOptionCount > 0}
          onPress={onEditOptions}
        />
      </ChipBar>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  route: {
    flex: 1,
    marginRight: spacing.lg,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  ends: { flex: 1, columnGap: spacing.sm },
  stackedEnds: { flexWrap: 'wrap' },
  end: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  destination: { flexGrow: 1 },
}));
