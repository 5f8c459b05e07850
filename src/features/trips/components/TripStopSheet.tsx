import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  COMMON_SHEET_PROPS,
  SheetHandle,
  SheetHeader,
  Text,
} from '../../../components/ui';
import { calculateMinutesBetween } from '../../../domain/time/time';
import {
  getStopArrivalTime,
  getStopDepartureTime,
} from '../../../domain/trips/trip';
import type { TripSection } from '../../../domain/trips/tripJourney';
import {
  hasCoordinates,
  type LocatedTripStop,
} from '../../../domain/trips/tripRoute';
import type { TripStop } from '../../../domain/types';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { useBottomInset } from '../../../hooks/useBottomInset';
import {
  joinCaptionParts,
  lowercaseFirstLetter,
  preventLineBreaks,
} from '../../../i18n/formatText';
import { formatClockTime, formatDuration } from '../../../i18n/formatTime';
import { formatPlatform } from '../../../i18n/formatTransit';
import { i18n } from '../../../i18n/i18n';
import { spacing } from '../../../theme';
import type { TripStopModel } from '../tripStopModel';

export interface TripStopActions {
  onFollow: (section: TripSection) => void;
  onOpenBoard: (stop: TripStop) => void;
  onPlanOnward: (stop: LocatedTripStop) => void;
  onClose: () => void;
}

interface TripStopSheetProps extends TripStopActions {
  stop: TripStop;
  row: TripStopModel;
  section: TripSection | null;
  onHeightChange: (height: number) => void;
}

function formatCaption(
  stop: TripStop,
  row: TripStopModel,
  section: TripSection | null,
): string {
  const arrivalTime = getStopArrivalTime(stop);
  const rideMinutes =
    section &&
    calculateMinutesBetween(getStopDepartureTime(section.from), arrivalTime);
  const details = [
    formatPlatform(row),
    row.restrictionText,
    row.isPassed && i18n.t('trips.passedStop'),
    rideMinutes
      ? i18n.t('trips.rideDuration', {
          duration: preventLineBreaks(formatDuration(rideMinutes)),
        })
      : null,
  ];
  return joinCaptionParts([
    i18n.t(row.index === 0 ? 'trips.departsAt' : 'trips.arrivesAt', {
      time: formatClockTime(arrivalTime),
    }),
    ...details.map(detail => detail && lowercaseFirstLetter(detail)),
  ]);
}

/** Not modal, so that the traveller can tap another stop while it is open. */
export function TripStopSheet({
  stop,
  row,
  section,
  onFollow,
  onOpenBoard,
  onPlanOnward,
  onClose,
  onHeightChange,
}: TripStopSheetProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  useAndroidBackButton(useIsFocused() ? onClose : null);

  return (
    <BottomSheet
      {...COMMON_SHEET_PROPS}
      handleComponent={SheetHandle}
      enablePanDownToClose
      onClose={onClose}
    >
      <BottomSheetScrollView onAccessibilityEscape={onClose}>
        <View
          onLayout={event =>
            onHeightChange(event.nativeEvent.layout.height + spacing.xl)
          }
          style={[styles.content, { paddingBottom }]}
        >
          <SheetHeader title={stop.name} onClose={onClose}>
            <Text
              variant="caption"
              color={row.cancellationText ? 'danger' : 'captionText'}
            >
              {row.cancellationText ?? formatCaption(stop, row, section)}
            </Text>
          </SheetHeader>
          {section && (
            <Button
              icon={Bookmark}
              label={t('trips.followTo', { stopName: stop.name })}
              onPress={() => onFollow(section)}
            />
          )}
          {hasCoordinates(stop) && (
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                icon={Clock}
                label={t('trips.openBoard')}
                onPress={() => onOpenBoard(stop)}
                style={styles.button}
              />
              <Button
                variant="secondary"
                icon={Route}
                label={t('trips.planOnward')}
                onPress={() => onPlanOnward(stop)}
                style={styles.button}
              />
            </View>
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
