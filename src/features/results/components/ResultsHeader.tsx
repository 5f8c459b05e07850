import Bike from 'lucide-react-native/icons/bike';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, IconButton } from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { joinSpokenParts } from '../../../i18n/formatText';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';
import { ChipBar } from '../../journeys';
import { formatPlanTime } from '../../planner';
import { RouteField, type RouteFieldProps } from './RouteField';

interface ResultsHeaderProps extends RouteFieldProps {
  hasBike: boolean;
  activeOptionCount: number;
  onBack: () => void;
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
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  // Only the name of the day depends on the current time.
  const now = useCurrentTime(HOUR_MS);
  const timeLabel = formatPlanTime(search, now, formatDayAndTime);
  const viaLabel =
    search.via && t('planner.via', { stopName: search.via.name });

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
        <RouteField search={search} onEditEnd={onEditEnd} onSwap={onSwap} />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
});
