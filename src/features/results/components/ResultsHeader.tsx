import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bike from 'lucide-react-native/icons/bike';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

  function renderEnd(field: JourneyEndField): ReactElement {
    return (
      <Touchable
        accessibilityLabel={joinSpokenParts([
          t(`planner.field.${field}`),
          formatEndLabel(search[field]),
        ])}
        onPress={() => onEditEnd(field)}
        style={[styles.end, field === 'to' && styles.destination]}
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
          <View style={styles.ends}>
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
      <View style={styles.chips}>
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
          icon={SlidersHorizontal}
          label={t('journeys.results.options')}
          accessibilityLabel={t('planner.options.spokenButton', {
            count: activeOptionCount,
          })}
          isSelected={activeOptionCount > 0}
          onPress={onEditOptions}
        />
        {search.via && (
          <Chip
            isSelected
            icon={Waypoints}
            label={t('planner.via', { stopName: search.via.name })}
            onPress={onEditOptions}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  route: {
    flex: 1,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  ends: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  end: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  destination: { flexGrow: 1 },
  endText: { flexShrink: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
  },
}));
