import { useMemo, useState, type ReactElement } from 'react';
import { useDisruptions } from '../../../data/hooks/useDisruptions';
import {
  buildDisruptionEntries,
  searchDisruptionEntries,
} from '../../../domain/disruptions/disruptionList';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { DisruptionSheet } from '../components/DisruptionSheet';
import { DisruptionsScreenView } from './DisruptionsScreen.view';

const MIN_SEARCHABLE_ENTRY_COUNT = 10;

export function DisruptionsScreen(): ReactElement {
  const now = useCurrentTime();
  const { disruptions, ...listState } = useDisruptions();
  const favourites = useUserData(state => state.favourites);
  const savedJourneys = useUserData(state => state.savedJourneys);
  const [searchText, setSearchText] = useState('');
  const [openId, setOpenId] = useState<string | null>(null);

  const entries = useMemo(
    () =>
      buildDisruptionEntries(disruptions, { favourites, savedJourneys }, now),
    [disruptions, favourites, savedJourneys, now],
  );

  return (
    <>
      <DisruptionsScreenView
        {...listState}
        {...searchDisruptionEntries(entries, searchText)}
        isSearchable={
          entries.length >= MIN_SEARCHABLE_ENTRY_COUNT || searchText !== ''
        }
        searchText={searchText}
        now={now}
        onSearchTextChange={setSearchText}
        onOpenDisruption={setOpenId}
      />
      {openId !== null && (
        <DisruptionSheet
          selection={entries.find(({ disruption }) => disruption.id === openId)}
          now={now}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
