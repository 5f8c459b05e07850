import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { isSameJourney } from '../../../domain/journeys/journey';
import type { Journey } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';

/**
 * Returns a function that replaces `journey` in Saved and on the topmost Journey
 * detail screen, and confirms it with `message` and an undo.
 */
export function useReplaceJourney(
  journey: Journey,
  savedJourney: Journey | null,
): (replacement: Journey, message: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedJourneys = useUserData(state => state.savedJourneys);
  const { saveJourney, updateSavedJourney } = useUserDataActions();

  function listDetailRouteKeys(): string[] {
    const routes = navigation.getState()?.routes ?? [];
    return routes
      .filter(({ name }) => name === 'JourneyDetail')
      .map(({ key }) => key);
  }

  return async function replaceJourney(replacement, message) {
    const [detailRouteKey] = listDetailRouteKeys().slice(-1);
    const duplicate = savedJourneys.find(
      entry => entry !== savedJourney && isSameJourney(entry, replacement),
    );

    async function applyJourney(nextJourney: Journey): Promise<boolean> {
      if (
        savedJourney &&
        (await updateSavedJourney(savedJourney.id, () => nextJourney)) !==
          'stored'
      ) {
        return false;
      }
      const { id, savedAt } = savedJourney ?? nextJourney;
      // The toast outlives Journey detail, and a closed route takes no params.
      if (listDetailRouteKeys().includes(detailRouteKey)) {
        navigation.dispatch({
          ...CommonActions.setParams({
            journey: { ...nextJourney, id, savedAt },
          }),
          source: detailRouteKey,
        });
      }
      return true;
    }

    async function undoReplacement(): Promise<void> {
      if ((await applyJourney(journey)) && duplicate) {
        await saveJourney(duplicate);
      }
    }

    if (await applyJourney(replacement)) {
      showToast({
        message,
        action: { label: t('common.undo'), onPress: undoReplacement },
      });
    }
  };
}
