import { useState, type ReactElement } from 'react';
import { ListCard } from '../../../components/ui';
import type { DisruptionMatch } from '../../../domain/disruptions/disruptionMatches';
import type { Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useJourneyDisruptions } from '../hooks/useDisruptionMatches';
import { DisruptionRow } from './DisruptionRow';
import { DisruptionSheet } from './DisruptionSheet';

interface DisruptionCardsProps {
  matches: DisruptionMatch[];
  now: number;
}

/** Lists the entries of a journey or a station; a tap opens the detail. */
export function DisruptionCards({
  matches,
  now,
}: DisruptionCardsProps): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);

  return (
    <>
      {matches.length > 0 && (
        <ListCard>
          {matches.map(({ disruption, phase }) => (
            <DisruptionRow
              key={disruption.id}
              disruption={disruption}
              phase={phase}
              now={now}
              onPress={setOpenId}
            />
          ))}
        </ListCard>
      )}
      {openId !== null && (
        <DisruptionSheet
          selection={matches.find(({ disruption }) => disruption.id === openId)}
          now={now}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

export function JourneyDisruptions({
  journey,
}: {
  journey: Journey;
}): ReactElement {
  const [matches] = useJourneyDisruptions([journey]);
  return <DisruptionCards matches={matches} now={useCurrentTime()} />;
}
