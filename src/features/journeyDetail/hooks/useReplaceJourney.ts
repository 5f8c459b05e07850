import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { isSameJourney } from '../../../domain/journeys/journey';
import type { Journey } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';

/**
 * Returns a function that replaces `journey` in Saved and on the Journey detail
 * screen below this one, returns to that screen, and offers to undo it.
 */
export function useReplaceJourney(
  navigation: ScreenProps<'Alternatives'>['navigation'],
  savedJourney: Journey | null,
): (journey: Journey, replacement: Journey) => Promise<void> {
  const { t } = useTranslation();
  const savedJourneys = useUserData(state => state.savedJourneys);
  const { saveJourney, updateSavedJourney } = useUserDataActions();

  return async function replaceJourney(journey, replacement) {
    // A second tap can arrive during the closing transition.
    if (!navigation.isFocused()) {
      return;
    }
    const detailRouteKey = navigation.getState().routes.at(-2)?.key;
    const duplicate = savedJourneys.find(entry =>
      isSameJourney(entry, replacement),
    );

    function showJourney(shownJourney: Journey): void {
      // The toast outlives Journey detail, and a closed route takes no params.
      if (
        navigation.getState().routes.some(({ key }) => key === detailRouteKey)
      ) {
        navigation.dispatch({
          ...CommonActions.setParams({ journey: shownJourney }),
          source: detailRouteKey,
        });
      }
    }

    async function undoReplacement(): Promise<void> {
      showJourney(journey);
      if (savedJourney) {
        await updateSavedJourney(savedJourney.id, () => savedJourney);
      }
      if (duplicate) {
        await saveJourney(duplicate);
      }
    }

    showJourney(replacement);
    navigation.goBack();

    const result = savedJourney
      ? await updateSavedJourney(savedJourney.id, () => replacement)
      : 'stored';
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
