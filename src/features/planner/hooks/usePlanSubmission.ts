import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../../components/ui';
import { usesCurrentLocation } from '../../../domain/planning/planForm';
import {
  validatePlan,
  type PlanErrorKind,
} from '../../../domain/planning/planValidation';
import type { PlanForm } from '../../../domain/types';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services';
import { usePlanForm, useUpdatePlanForm } from '../../../store';
import { useAddRecentPlan } from './useAddRecentPlan';

interface PlanSubmission {
  /** The form's current error; null until a submission has been rejected. */
  errorKind: PlanErrorKind | null;
  /** Applies the ends of a recent plan, then opens Results when the form is valid. */
  submitPlan: (recentEnds?: Pick<PlanForm, 'from' | 'to'>) => Promise<void>;
}

export function usePlanSubmission(): PlanSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const locationPermission = usePermission('location');
  const form = usePlanForm();
  const updatePlanForm = useUpdatePlanForm();
  const addRecentPlan = useAddRecentPlan();
  const [isErrorShown, setIsErrorShown] = useState(false);

  const submitPlan: PlanSubmission['submitPlan'] = async recentEnds => {
    if (!isOnline) {
      showToast({ message: t('planner.offline'), severity: 'warning' });
      return;
    }
    const { search, errorKind } = validatePlan(
      updatePlanForm(recentEnds ?? {}),
      clock.getCurrentTime(),
    );
    setIsErrorShown(search === null);
    if (search === null) {
      const message = t(`planner.error.${errorKind}`);
      // The message above the plan button can be out of view from a recent plan.
      if (recentEnds) {
        showToast({ message, severity: 'warning' });
      } else {
        AccessibilityInfo.announceForAccessibility(message);
      }
      return;
    }
    // Results explains a permission that is still missing after the prompt.
    if (
      usesCurrentLocation(search) &&
      locationPermission.status === 'requestable'
    ) {
      await locationPermission.requestPermission();
    }
    navigation.navigate('Results', search);
    addRecentPlan(search);
  };

  return {
    errorKind: isErrorShown
      ? validatePlan(form, clock.getCurrentTime()).errorKind
      : null,
    submitPlan,
  };
}
