import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../../components/ui';
import {
  validatePlan,
  type PlanErrorKind,
} from '../../../domain/journeys/planValidation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services';
import {
  usePlanForm,
  useUpdatePlanForm,
  useUserData,
  useUserDataActions,
  type PlanForm,
} from '../../../store';
import { applyPlaceAddress } from '../../places';

interface PlanSubmission {
  /** The form's current problem; null until a submission has been refused. */
  errorKind: PlanErrorKind | null;
  /** Applies `changes` to the form, then opens Results when the form is valid. */
  submitPlan: (changes?: Partial<PlanForm>) => void;
}

export function usePlanSubmission(): PlanSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const form = usePlanForm();
  const updatePlanForm = useUpdatePlanForm();
  const places = useUserData(state => state.places);
  const { addRecentPlan } = useUserDataActions();
  const [wasRefused, setWasRefused] = useState(false);

  function submitPlan(changes: Partial<PlanForm> = {}): void {
    // The second tap of a double tap would repeat the search without its via stop.
    if (!navigation.isFocused()) {
      return;
    }
    if (!isOnline) {
      showToast({ message: t('planner.offline'), severity: 'warning' });
      return;
    }
    updatePlanForm(changes);
    const { search, errorKind } = validatePlan(
      { ...form, ...changes },
      clock.getCurrentTime(),
    );
    setWasRefused(search === null);
    if (search === null) {
      AccessibilityInfo.announceForAccessibility(
        t(`planner.error.${errorKind}`),
      );
      return;
    }
    navigation.navigate('Results', search);
    updatePlanForm({ via: null });
    void addRecentPlan(
      applyPlaceAddress(search.from, places),
      applyPlaceAddress(search.to, places),
    );
  }

  return {
    errorKind: wasRefused
      ? validatePlan(form, clock.getCurrentTime()).errorKind
      : null,
    submitPlan,
  };
}
