import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STREET_MODE_ICONS } from '../../../components/transit';
import { SegmentedControl, Text } from '../../../components/ui';
import {
  STREET_MODES,
  type JourneyEnd,
  type Place,
  type StreetMode,
} from '../../../domain/types';
import { formatShortEndLabel } from '../../../i18n/formatJourney';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { joinSpokenParts } from '../../../i18n/formatText';
import { i18n } from '../../../i18n/i18n';
import { spacing } from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';

interface StreetModeRowProps {
  field: JourneyEndField;
  end: JourneyEnd | null;
  /** The place that remembers the choice. */
  place: Place | undefined;
  mode: StreetMode;
  onChange: (mode: StreetMode) => void;
}

function formatName(field: JourneyEndField, end: JourneyEnd | null): string {
  if (end === null) {
    return i18n.t(`planner.streetMode.emptyEnd.${field}`);
  }
  return end.type === 'currentLocation'
    ? i18n.t('planner.streetMode.currentLocation')
    : formatShortEndLabel(end);
}

export function StreetModeRow({
  field,
  end,
  place,
  mode,
  onChange,
}: StreetModeRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`planner.streetMode.${field}`, {
    name: formatName(field, end),
  });

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text weight="semiBold">{title}</Text>
        <Text variant="caption" color="captionText">
          {place
            ? t('planner.streetMode.remembered', {
                name: formatPlaceName(place),
              })
            : t('planner.streetMode.once')}
        </Text>
      </View>
      <SegmentedControl
        isCompact
        segments={STREET_MODES.map(value => {
          const label = t(`planner.streetMode.${value}`);
          return {
            value,
            label,
            icon: STREET_MODE_ICONS[value],
            accessibilityLabel: joinSpokenParts([title, label]),
          };
        })}
        selectedValue={mode}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: '35%', paddingVertical: spacing.xs },
});
