import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import {
  createSavedCopy,
  isSameJourney,
} from '../../../domain/journeys/journey';
import { formatIsoTime } from '../../../domain/time/time';
import type { Journey } from '../../../domain/types';
import { useServices } from '../../../services';
import { useUserData, useUserDataActions } from '../../../store';
import { useRemoveJourneys } from '../../journeys';
import { SaveLimitSheet } from '../components/SaveLimitSheet';

interface JourneySaver {
  saveJourney: (journey: Journey) => Promise<void>;
  /** Render it: at the limit, it asks which journey to delete. */
  limitSheet: ReactElement | null;
}

/** `onSaved` receives the entry in Saved, also when that entry already existed. */
export function useSaveJourney(
  onSaved?: (savedJourney: Journey) => void,
): JourneySaver {
  const { t } = useTranslation();
  const { clock } = useServices();
  const actions = useUserDataActions();
  const savedJourneys = useUserData(state => state.savedJourneys);
  const removeJourneys = useRemoveJourneys();
  const [pendingJourney, setPendingJourney] = useState<Journey | null>(null);

  async function saveJourney(journey: Journey): Promise<void> {
    const duplicate = savedJourneys.find(entry =>
      isSameJourney(entry, journey),
    );
    if (duplicate) {
      showToast({
        message: t('journeyDetail.duplicateMessage'),
        action: {
          label: t('saved.remove'),
          onPress: () => removeJourneys([duplicate]),
        },
      });
      onSaved?.(duplicate);
      return;
    }
    const copy = createSavedCopy(
      journey,
      formatIsoTime(clock.getCurrentTime()),
    );
    const result = await actions.saveJourney(copy);
    if (result === 'stored') {
      showToast({ message: t('journeyDetail.savedMessage') });
      onSaved?.(copy);
    } else if (result === 'limitReached') {
      setPendingJourney(copy);
    }
  }

  async function replaceJourney(
    replacedJourney: Journey,
    copy: Journey,
  ): Promise<void> {
    setPendingJourney(null);
    if (
      (await actions.replaceSavedJourney(replacedJourney.id, copy)) === 'stored'
    ) {
      showToast({
        message: t('journeyDetail.savedMessage'),
        action: {
          label: t('common.undo'),
          onPress: () => actions.replaceSavedJourney(copy.id, replacedJourney),
        },
      });
      onSaved?.(copy);
    }
  }

  return {
    saveJourney,
    limitSheet: pendingJourney && (
      <SaveLimitSheet
        journeys={savedJourneys}
        now={clock.getCurrentTime()}
        onSelect={journey => replaceJourney(journey, pendingJourney)}
        onClose={() => setPendingJourney(null)}
      />
    ),
  };
}
