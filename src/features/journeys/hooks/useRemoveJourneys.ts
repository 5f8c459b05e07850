import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { MAX_SAVED_JOURNEY_COUNT } from '../../../domain/limits';
import type { Journey } from '../../../domain/types';
import { useUserDataActions } from '../../../store';

/** Returns a function that removes saved journeys and offers to undo it. */
export function useRemoveJourneys(): (journeys: Journey[]) => Promise<void> {
  const { t } = useTranslation();
  const { saveJourney, removeSavedJourneys } = useUserDataActions();

  return useCallback(
    async journeys => {
      async function restoreJourneys(): Promise<void> {
        const results = await Promise.all(journeys.map(saveJourney));
        if (results.includes('limitReached')) {
          showToast({
            message: t('saved.restoreError', {
              maxCount: MAX_SAVED_JOURNEY_COUNT,
            }),
            severity: 'warning',
          });
        }
      }

      const result = await removeSavedJourneys(journeys.map(({ id }) => id));
      if (result === 'stored') {
        showToast({
          message: t('saved.removed', { count: journeys.length }),
          action: { label: t('common.undo'), onPress: restoreJourneys },
        });
      }
    },
    [removeSavedJourneys, saveJourney, t],
  );
}
