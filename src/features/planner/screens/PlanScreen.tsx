import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { countActiveOptions } from '../../../domain/journeys/travelOptions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  selectTravelOptions,
  usePlanForm,
  useUpdatePlanForm,
  useUserData,
} from '../../../store';
import { applyPlaceName } from '../../places';
import { PlanTimeSheet } from '../components/PlanTimeSheet';
import { TravelOptionsSheet } from '../components/TravelOptionsSheet';
import { usePickedTimeExpiry } from '../hooks/usePickedTimeExpiry';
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
  const { errorKind, submitPlan } = usePlanSubmission();
  const [openSheet, setOpenSheet] = useState<'time' | 'options' | null>(null);
  usePickedTimeExpiry();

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
        onEditField={field => navigation.navigate('LocationSearch', { field })}
        onEditTime={() => setOpenSheet('time')}
        onEditOptions={() => setOpenSheet('options')}
        onSubmit={submitPlan}
      />
      {openSheet === 'time' && (
        <PlanTimeSheet
          initialValue={form}
          onApply={updatePlanForm}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'options' && (
        <TravelOptionsSheet
          form={form}
          onApply={updatePlanForm}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
