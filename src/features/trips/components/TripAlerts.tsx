import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { NoticeList } from '../../../components/transit';
import { Callout } from '../../../components/ui';
import { getTripChanges } from '../../../domain/trips/trip';
import type { Trip } from '../../../domain/types';
import { formatConditions } from '../../../i18n/formatTransit';
import { i18n } from '../../../i18n/i18n';
import { createStylesHook, spacing } from '../../../theme';

function formatTripChanges(trip: Trip): string[] {
  if (trip.cancelled) {
    return [i18n.t('transit.cancelled')];
  }
  const { lateOrigin, earlyTerminus, skippedStops } = getTripChanges(trip);
  const messages: string[] = [];
  if (lateOrigin) {
    messages.push(i18n.t('trips.lateOrigin', { stopName: lateOrigin.name }));
  }
  if (earlyTerminus) {
    messages.push(
      i18n.t('transit.shortened', { stopName: earlyTerminus.name }),
    );
  }
  if (skippedStops.length > 0) {
    const stopName = skippedStops.map(stop => stop.name).join(', ');
    messages.push(i18n.t('transit.skippedStop', { stopName }));
  }
  return messages;
}

export function TripAlerts({ trip }: { trip: Trip }): ReactElement | null {
  const styles = useStyles();
  const messages = formatTripChanges(trip);
  const conditions = formatConditions({ ...trip, plannedDestination: null });
  if (messages.length + conditions.length + trip.notices.length === 0) {
    return null;
  }
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.alerts}>
      {messages.map(message => (
        <Callout
          key={message}
          icon={TriangleAlert}
          text={message}
          severity="danger"
        />
      ))}
      {conditions.map(condition => (
        <Callout key={condition.text} icon={Info} {...condition} />
      ))}
      <NoticeList notices={trip.notices} />
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  // The alerts stay in view while the stop list scrolls to the traveller's stop.
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  alerts: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
