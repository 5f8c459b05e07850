import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  Text,
} from '../../../components/ui';
import type { Disruption, DisruptionPhase } from '../../../domain/types';
import { formatPhasePeriods } from '../../../i18n/formatPeriod';
import { spacing } from '../../../theme';

function PhaseAdvice({ phase }: { phase: DisruptionPhase }): ReactElement[] {
  const lines: { icon: LucideIcon; text: string | null }[] = [
    { icon: BusFront, text: phase.alternativeTransport },
    { icon: Hourglass, text: phase.additionalTravelTime },
    ...phase.advices.map(text => ({ icon: Info, text })),
  ];
  return lines
    .filter(({ text }) => text)
    .map(({ icon, text }, index) => (
      <View key={index} style={styles.advice}>
        <View style={styles.adviceIcon}>
          <Icon icon={icon} />
        </View>
        <Text style={styles.adviceText}>{text}</Text>
      </View>
    ));
}

interface DisruptionDetailsProps {
  disruption: Disruption;
  now: number;
}

/** Each phase is a card with its own dates, section and advice. */
function PhaseCards({
  disruption,
  now,
}: DisruptionDetailsProps): ReactElement[] {
  return disruption.phases.flatMap(phase => {
    const periodText = formatPhasePeriods(disruption, phase, now);
    return periodText === '' ? (
      []
    ) : (
      <Card key={phase.text} style={styles.phase}>
        <Text variant="rowTitle">{periodText}</Text>
        <Text color="secondaryText">{phase.text}</Text>
        <PhaseAdvice phase={phase} />
      </Card>
    );
  });
}

function SinglePhase({
  disruption,
  now,
}: DisruptionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const phase = disruption.phases.at(0);
  return (
    <>
      {phase && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Route} />}
            title={disruption.section}
            subtitle={t('disruptions.detail.section')}
          />
          <ListRow
            leading={<IconTile icon={Clock} />}
            title={formatPhasePeriods(disruption, phase, now)}
            subtitle={t('disruptions.detail.period')}
          />
        </ListCard>
      )}
      {disruption.text !== '' && (
        <Text color="secondaryText">{disruption.text}</Text>
      )}
      {phase && <PhaseAdvice phase={phase} />}
    </>
  );
}

export function DisruptionDetails(props: DisruptionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { phases, busStops } = props.disruption;
  return (
    <View style={styles.details}>
      {phases.length > 1 ? (
        <PhaseCards {...props} />
      ) : (
        <SinglePhase {...props} />
      )}
      {busStops.length > 0 && (
        <>
          <SectionTitle title={t('disruptions.detail.busStops')} />
          <ListCard>
            {busStops.map(({ stationName, description }) => (
              <ListRow
                key={`${stationName}|${description}`}
                title={stationName}
                subtitle={description}
              />
            ))}
          </ListCard>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingTop: spacing.xs },
  phase: { gap: spacing.sm, padding: spacing.lg },
  advice: { flexDirection: 'row', gap: spacing.md },
  adviceIcon: { paddingTop: 2 },
  adviceText: { flex: 1 },
});
