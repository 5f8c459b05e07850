import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DataAgeBanner } from '../../../components/states';
import { Button } from '../../../components/ui';
import {
  getJourneyStatus,
  isCancellationStatus,
} from '../../../domain/journeys/journeyStatus';
import type { Journey, TransitLeg } from '../../../domain/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { sizes } from '../../../theme';
import { JourneyDisruptions } from '../../disruptions';
import { UpdateTime } from '../../journeys';
import { JourneyGuidance } from '../components/JourneyGuidance';
import { JourneyMapLayout } from '../components/JourneyMapLayout';
import { JourneySummary } from '../components/JourneySummary';
import { JourneyTimeline } from '../components/timeline/JourneyTimeline';
import { useStyles } from './JourneyDetailScreen.styles';

interface JourneyDetailScreenViewProps {
  journey: Journey;
  isSaved: boolean;
  loadState: LoadState;
  now: number;
  onBack: () => void;
  onSave: () => void;
  onRemove: () => void;
  onShare: () => void;
  onPlanReturn: () => void;
  onLegPress: (leg: TransitLeg) => void;
  onOpenAlternatives: () => void;
}

export function JourneyDetailScreenView({
  journey,
  isSaved,
  loadState,
  now,
  onBack,
  onSave,
  onRemove,
  onShare,
  onPlanReturn,
  onLegPress,
  onOpenAlternatives,
}: JourneyDetailScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const status = getJourneyStatus(journey.legs, now);
  const summary = (
    <JourneySummary
      journey={journey}
      now={now}
      isCancelled={isCancellationStatus(status)}
      isSaved={isSaved}
      onSave={onSave}
    />
  );

  return (
    <>
      <JourneyMapLayout journey={journey} onBack={onBack} onShare={onShare}>
        {/* With large text, a fixed summary would fill most of the sheet. */}
        {!hasLargeText && summary}
        <BottomSheetScrollView
          contentContainerStyle={{
            paddingBottom: insets.bottom + sizes.touchTarget,
          }}
        >
          {hasLargeText && summary}
          <View style={styles.alerts}>
            <JourneyGuidance
              journey={journey}
              status={status}
              isSaved={isSaved}
              now={now}
              onOpenAlternatives={onOpenAlternatives}
            />
            <JourneyDisruptions journey={journey} />
          </View>
          <JourneyTimeline
            key={journey.id}
            journey={journey}
            now={now}
            onLegPress={onLegPress}
          />
          <View style={styles.footer}>
            <Button
              variant="secondary"
              icon={Undo2}
              label={t('journeyDetail.planReturn')}
              onPress={onPlanReturn}
            />
            {isSaved && (
              <Button
                variant="text"
                label={t('journeyDetail.remove')}
                onPress={onRemove}
              />
            )}
            <UpdateTime dataState={loadState} now={now} />
          </View>
        </BottomSheetScrollView>
      </JourneyMapLayout>
      <DataAgeBanner loadState={loadState} position="overlay" />
    </>
  );
}
