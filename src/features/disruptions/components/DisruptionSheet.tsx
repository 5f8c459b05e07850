import BusFront from 'lucide-react-native/icons/bus-front';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DialogSheet,
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  Tag,
  Text,
} from '../../../components/ui';
import { getDisruptionCategory } from '../../../domain/disruptions/disruptionList';
import type { Disruption } from '../../../domain/types';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import { formatPeriod } from '../../../i18n/formatPeriod';

interface DisruptionSheetProps {
  disruption: Disruption;
  now: number;
  onClose: () => void;
}

export function DisruptionSheet({
  disruption,
  now,
  onClose,
}: DisruptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const category = getDisruptionCategory(disruption, now);
  const factRows = [
    {
      icon: Route,
      value: disruption.section,
      label: t('disruptions.detail.section'),
    },
    {
      icon: Clock,
      value: formatPeriod(disruption, now, 'minute'),
      label: t('disruptions.detail.period'),
    },
    {
      icon: BusFront,
      value: disruption.alternativeTransport,
      label: t('disruptions.detail.alternativeTransport'),
    },
    {
      icon: Hourglass,
      value: disruption.additionalTravelTime,
      label: t('disruptions.detail.additionalTravelTime'),
    },
  ].flatMap(({ icon, value, label }) =>
    value
      ? [
          <ListRow
            key={label}
            leading={<IconTile icon={icon} />}
            title={value}
            subtitle={label}
          />,
        ]
      : [],
  );

  return (
    <DialogSheet
      title={
        <Tag
          label={t(`disruptions.type.${category}`)}
          severity={CATEGORY_APPEARANCE[category].severity}
        />
      }
      onClose={onClose}
    >
      <Text variant="headline" accessibilityRole="header">
        {disruption.title}
      </Text>
      {factRows.length > 0 && <ListCard>{factRows}</ListCard>}
      {disruption.text !== '' && (
        <Text color="secondaryText">{disruption.text}</Text>
      )}
      {disruption.advices.length > 0 && (
        <SectionTitle title={t('disruptions.detail.advice')} />
      )}
      {disruption.advices.map((advice, index) => (
        <Text key={index} color="secondaryText">
          {advice}
        </Text>
      ))}
    </DialogSheet>
  );
}
