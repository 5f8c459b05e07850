import { CommonActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createJourneyQueryKey } from '../../../data/journeys/journeyQuery';
import { showToast } from '../../../components/ui';
import type { Journey } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';

/**
 * Returns a function that replaces `journey` in Saved and on the Journey detail
 * screen below this one, returns to that screen, and offers to undo it.
 */
export function useReplaceJourney(
  navigation: ScreenProps<'Alternatives'>['navigation'],
): (journey: Journey, replacement: Journey) => Promise<void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const savedJourneys = useUserData(state => state.savedJourneys);
  const { saveJourney, updateSavedJourney } = useUserDataActions();

  return async function replaceJourney(journey, replacement) {
    // A second tap can arrive during the closing transition.
    if (!navigation.isFocused()) {
      return;
    }
    const detailRouteKey = navigation.getState().routes.at(-2)?.key;
    const savedIds = savedJourneys.map(({ id }) => id);
    const wereBothSaved =
      savedIds.includes(journey.id) && savedIds.includes(replacement.id);

    function showJourney({ id }: Journey): void {
      // The toast outlives Journey detail, and a closed route takes no params.
      if (
        navigation.getState().routes.some(({ key }) => key === detailRouteKey)
      ) {
        navigation.dispatch({
          ...CommonActions.setParams({ journeyId: id }),
          source: detailRouteKey,
        });
      }
    }

    async function undoReplacement(): Promise<void> {
      showJourney(journey);
      if (wereBothSaved) {
        await saveJourney(journey);
      } else if (savedIds.includes(journey.id)) {
        await updateSavedJourney(replacement.id, () => journey);
      }
    }

    queryClient.setQueryData(
      createJourneyQueryKey(replacement.id),
      replacement,
    );
    showJourney(replacement);
    navigation.goBack();

    const result = await updateSavedJourney(journey.id, () => replacement);
    if (result === 'stored') {
      showToast({
        message: t('journeyDetail.alternatives.applied'),
        action: { label: t('common.undo'), onPress: undoReplacement },
      });
    } else {
      showJourney(journey);
    }
  };
}
