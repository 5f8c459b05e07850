import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MODE_ICONS } from '../../../components/transit';
import { Callout, Chip } from '../../../components/ui';
import { toggleMode } from '../../../domain/journeys/travelOptions';
import type { Mode, TravelOptions } from '../../../domain/types';
import { spacing } from '../../../theme';

const DISPLAYED_MODES: Mode[] = ['train', 'bus', 'tram', 'metro', 'ferry'];

interface ModePickerProps {
  options: TravelOptions;
  onChange: (options: TravelOptions) => void;
}

export function ModePicker({
  options,
  onChange,
}: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  const [wasRefused, setWasRefused] = useState(false);

  function selectMode(mode: Mode): void {
    const nextOptions = toggleMode(options, mode);
    setWasRefused(nextOptions === null);
    if (nextOptions === null) {
      AccessibilityInfo.announceForAccessibility(t('planner.options.lastMode'));
    } else {
      onChange(nextOptions);
    }
  }

  return (
    <>
      <View style={styles.chips}>
        {DISPLAYED_MODES.map(mode => (
          <Chip
            key={mode}
            icon={MODE_ICONS[mode]}
            label={t(`transit.mode.${mode}`)}
            isSelected={!options.excludedModes.includes(mode)}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
      {wasRefused && (
        <Callout
          icon={Info}
          severity="warning"
          text={t('planner.options.lastMode')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
