import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bike from 'lucide-react-native/icons/bike';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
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
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import { formatPlanTime } from '../../planner';

/** In a narrower window, a long street name would not fit beside the other end. */
const MIN_COLUMN_LAYOUT_WIDTH = 360;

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
  const isNarrow = width / fontScale < MIN_COLUMN_LAYOUT_WIDTH;

  function renderEnd(field: JourneyEndField): ReactElement {
    return (
      <Touchable
        accessibilityLabel={joinSpokenParts([
          t(`planner.field.${field}`),
          formatEndLabel(search[field]),
        ])}
        onPress={() => onEditEnd(field)}
        style={[styles.end, !isNarrow && styles[`${field}Column`]]}
      >
        <Text
          weight="semiBold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.endText}
        >
          {formatShortEndLabel(search[field])}
        </Text>
        {field === 'from' && (
          <Icon icon={ArrowRight} size="sm" color="captionText" />
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
        <View style={[styles.row, styles.route]}>
          <View style={[styles.ends, isNarrow && styles.wrappingEnds]}>
            {renderEnd('from')}
            {renderEnd('to')}
          </View>
          <IconButton
            icon={ArrowLeftRight}
            color="primaryText"
            accessibilityLabel={t('planner.swap')}
            onPress={onSwap}
          />
        </View>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={Clock}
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
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  route: {
    flex: 1,
    marginRight: spacing.lg,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  ends: {
    flex: 1,
    flexDirection: 'row',
    columnGap: spacing.sm,
  },
  wrappingEnds: { flexWrap: 'wrap' },
  end: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fromColumn: { maxWidth: '54%' },
  toColumn: { flex: 1 },
  endText: { flexShrink: 1 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
