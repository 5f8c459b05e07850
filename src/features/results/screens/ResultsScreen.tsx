import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useJourneyPlan } from '../../../data/hooks/useJourneyPlan';
import { hasBike } from '../../../domain/journeys/bike';
import { countActiveOptions } from '../../../domain/journeys/travelOptions';
import { toggleBike } from '../../../domain/planning/streetModes';
import type { Journey } from '../../../domain/types';
import { usePermission } from '../../../hooks/usePermission';
import { selectTravelOptions, useUserData } from '../../../store';
import { createStylesHook } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import {
  PlanTimeSheet,
  TravelOptionsSheet,
  useStreetModes,
} from '../../planner';
import { ResultsHeader } from '../components/ResultsHeader';
import { useEditableSearch } from '../hooks/useEditableSearch';
import { ResultsScreenView } from './ResultsScreen.view';

export function ResultsScreen({
  navigation,
  route,
}: ScreenProps<'Results'>): ReactElement {
  const styles = useStyles();
  const search = route.params;
  const [openSheet, setOpenSheet] = useState<'time' | 'options' | null>(null);
  // The options sheet stores its choices one by one; one request follows them all.
  const plan = useJourneyPlan(search, openSheet !== 'options');
  const options = useUserData(selectTravelOptions);
  const { changeSearch, swapSearchEnds, editEnd } = useEditableSearch({
    navigation,
    route,
  });
  const { streetModes, endPlaces, storeStreetModes } = useStreetModes(search);
  const locationPermission = usePermission('location');

  const openJourney = useCallback(
    (journey: Journey) => navigation.navigate('JourneyDetail', { journey }),
    [navigation],
  );

  async function retryLocation(): Promise<void> {
    await locationPermission.requestPermission();
    plan.loadState.refreshData();
  }

  async function applyBikeToggle(): Promise<void> {
    changeSearch(
      await storeStreetModes(toggleBike(search, streetModes, endPlaces)),
    );
  }

  const sheetProps = {
    onApply: changeSearch,
    onClose: () => setOpenSheet(null),
  };

  return (
    <View style={styles.screen}>
      <ResultsHeader
        search={search}
        hasBike={hasBike(streetModes)}
        activeOptionCount={countActiveOptions(options, search.via)}
        onBack={navigation.goBack}
        onEditEnd={editEnd}
        onSwap={swapSearchEnds}
        onEditTime={() => setOpenSheet('time')}
        onToggleBike={applyBikeToggle}
        onEditOptions={() => setOpenSheet('options')}
      />
      <ResultsScreenView
        search={search}
        plan={plan}
        locationStatus={locationPermission.status}
        onJourneyPress={openJourney}
        onEditEnd={editEnd}
        onEditTime={() => setOpenSheet('time')}
        onOpenSaved={() =>
          navigation.navigate('Tabs', { screen: 'SavedTab' }, { pop: true })
        }
        onRetryLocation={retryLocation}
      />
      {openSheet === 'time' && (
        <PlanTimeSheet initialValue={search} {...sheetProps} />
      )}
      {openSheet === 'options' && (
        <TravelOptionsSheet form={search} {...sheetProps} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
}));
