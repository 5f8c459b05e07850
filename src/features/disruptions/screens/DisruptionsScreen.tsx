import { useMemo, useState, type ReactElement } from 'react';
import {
  buildDisruptionEntries,
  filterEntriesByStation,
} from '../../../domain/disruptions/disruptionList';
import type { Disruption } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { DisruptionSheet } from '../components/DisruptionSheet';
import { useDisruptions } from '../../../data/hooks/useDisruptions';
import { DisruptionsScreenView } from './DisruptionsScreen.view';

const MIN_SEARCHABLE_ENTRY_COUNT = 10;

export function DisruptionsScreen(): ReactElement {
  const now = useCurrentTime();
  const { disruptions, activeLoadState, plannedLoadState } =
    useDisruptions(now);
  const favourites = useUserData(state => state.favourites);
  const savedJourneys = useUserData(state => state.savedJourneys);
  const [searchText, setSearchText] = useState('');
  const [openDisruption, setOpenDisruption] = useState<Disruption | null>(null);

  const entries = useMemo(
    () =>
      buildDisruptionEntries(disruptions, { favourites, savedJourneys }, now),
    [disruptions, favourites, savedJourneys, now],
  );

  return (
    <>
      <DisruptionsScreenView
        entries={filterEntriesByStation(entries, searchText)}
        isSearchable={
          entries.length >= MIN_SEARCHABLE_ENTRY_COUNT || searchText !== ''
        }
        searchText={searchText}
        activeLoadState={activeLoadState}
        plannedLoadState={plannedLoadState}
        now={now}
        onSearchTextChange={setSearchText}
        onDisruptionPress={setOpenDisruption}
      />
      {openDisruption && (
        <DisruptionSheet
          disruption={openDisruption}
          now={now}
          onClose={() => setOpenDisruption(null)}
        />
      )}
    </>
  );
}
