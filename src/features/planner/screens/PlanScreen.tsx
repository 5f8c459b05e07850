import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { countActiveOptions } from '../../../domain/journeys/travelOptions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  selectTravelOptions,
  usePlanForm,
  useUpdatePlanForm,
  useUserData,
  useUserDataActions,
} from '../../../store';
import type { JourneyEndField } from '../../../types/navigation';
import { applyPlaceName } from '../../places';
import { DateTimeSheet } from '../components/DateTimeSheet';
import { TravelOptionsSheet } from '../components/TravelOptionsSheet';
import { useDefaultOrigin } from '../hooks/useDefaultOrigin';
import { usePlanSubmission } from '../hooks/usePlanSubmission';
import { PlanScreenView } from './PlanScreen.view';

export function PlanScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = usePlanForm();
  const updatePlanForm = useUpdatePlanForm();
  const places = useUserData(state => state.places);
  const recentPlans = useUserData(state => state.recentPlans);
  const travelOptions = useUserData(selectTravelOptions);
  const { setTravelOptions } = useUserDataActions();
  const { errorKind, submitPlan } = usePlanSubmission();
  const [openSheet, setOpenSheet] = useState<'time' | 'options' | null>(null);
  useDefaultOrigin();

  function openSearch(field: JourneyEndField | 'via'): void {
    navigation.navigate('LocationSearch', { field });
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <PlanScreenView
        form={form}
        activeOptionCount={countActiveOptions(travelOptions, form.via)}
        errorKind={errorKind}
        isOnline={isOnline}
        recentPlans={recentPlans.map(({ from, to }) => ({
          from: applyPlaceName(from, places),
          to: applyPlaceName(to, places),
        }))}
        onChange={updatePlanForm}
        onEditField={openSearch}
        onEditTime={() => setOpenSheet('time')}
        onEditOptions={() => setOpenSheet('options')}
        onSubmit={submitPlan}
      />
      {openSheet === 'time' && (
        <DateTimeSheet
          initialValue={form}
          onApply={updatePlanForm}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'options' && (
        <TravelOptionsSheet
          initialOptions={travelOptions}
          via={form.via}
          onEditVia={() => openSearch('via')}
          onRemoveVia={() => updatePlanForm({ via: null })}
          onApply={setTravelOptions}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
