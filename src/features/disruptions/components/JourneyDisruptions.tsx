import { useState, type ReactElement } from 'react';
import { IconTile, ListCard, ListRow } from '../../../components/ui';
import { getDisruptionCategory } from '../../../domain/disruptions/disruptionList';
import type { Disruption, Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import { useJourneyDisruptions } from '../hooks/useJourneyDisruptions';
import { DisruptionSheet } from './DisruptionSheet';

/** Lists the disruptions on a journey; a tap opens the detail. */
export function JourneyDisruptions({
  journey,
}: {
  journey: Journey;
}): ReactElement {
  const now = useCurrentTime();
  const disruptions = useJourneyDisruptions(journey);
  const [openDisruption, setOpenDisruption] = useState<Disruption | null>(null);

  return (
    <>
      {disruptions.length > 0 && (
        <ListCard>
          {disruptions.map(disruption => (
            <ListRow
              key={disruption.id}
              leading={
                <IconTile
                  {...CATEGORY_APPEARANCE[
                    getDisruptionCategory(disruption, now)
                  ]}
                />
              }
              title={disruption.section}
              subtitle={disruption.title}
              hasChevron
              onPress={() => setOpenDisruption(disruption)}
            />
          ))}
        </ListCard>
      )}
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
