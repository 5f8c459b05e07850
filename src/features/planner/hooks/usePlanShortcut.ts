import { StackActions, useNavigation } from '@react-navigation/native';
import { restartPlanForm } from '../../../domain/planning/planForm';
import type { Location } from '../../../domain/types';
import { usePlanFormStore } from '../../../store';
import type { JourneyEndField } from '../../../types/navigation';

/** "Plan vanaf" and "Plan naar": opens Plan with `location` in `field`. */
export function usePlanShortcut(): (
  field: JourneyEndField,
  location: Location,
) => void {
  const navigation = useNavigation();
  const planFormStore = usePlanFormStore();
  return (field, location) => {
    const { form, updateForm } = planFormStore.getState();
    updateForm(restartPlanForm(form, field, location));
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'PlanTab',
        params: { screen: 'Plan', pop: true },
      }),
    );
  };
}
