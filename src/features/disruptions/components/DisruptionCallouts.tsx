import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/ui';
import type { DisruptionMatch } from '../../../domain/disruptions/disruptionMatches';
import type { Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import {
  describeDisruption,
  formatSpokenDisruption,
} from '../../../i18n/describeDisruption';
import { spacing } from '../../../theme';
import { getDisruptionAppearance } from '../disruptionAppearance';
import { useJourneyDisruptions } from '../hooks/useDisruptionMatches';
import { DisruptionSheet } from './DisruptionSheet';

interface DisruptionCalloutsProps {
  matches: DisruptionMatch[];
  now: number;
}

/** Lists the entries of a journey or a station; a tap opens the detail. */
export function DisruptionCallouts({
  matches,
  now,
}: DisruptionCalloutsProps): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);

  return (
    <>
      {matches.length > 0 && (
        <View style={styles.callouts}>
          {matches.map(({ disruption, phase }) => {
            const description = describeDisruption({ disruption, phase }, now);
            return (
              <Callout
                key={disruption.id}
                {...getDisruptionAppearance(disruption, now)}
                text={description.heading}
                detail={description.summary}
                trailingIcon={ChevronRight}
                accessibilityLabel={formatSpokenDisruption(description)}
                onPress={() => setOpenId(disruption.id)}
              />
            );
          })}
        </View>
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
  return <DisruptionCallouts matches={matches} now={useCurrentTime()} />;
}

const styles = StyleSheet.create({ callouts: { gap: spacing.sm } });
