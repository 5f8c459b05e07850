import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { MODE_ICONS } from '../../../components/transit';
import { Callout, Icon, Text, Touchable } from '../../../components/ui';
import { toggleMode } from '../../../domain/journeys/travelOptions';
import type { Mode, TravelOptions } from '../../../domain/types';
import { createStylesHook, radii, sizes, spacing } from '../../../theme';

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
  const styles = useStyles();
  const flexBasis = sizes.touchTarget * useWindowDimensions().fontScale;
  const [isErrorShown, setIsErrorShown] = useState(false);

  function selectMode(mode: Mode): void {
    const nextOptions = toggleMode(options, mode);
    setIsErrorShown(nextOptions === null);
    if (nextOptions === null) {
      AccessibilityInfo.announceForAccessibility(t('planner.options.lastMode'));
    } else {
      onChange(nextOptions);
    }
  }

  function renderTile(mode: Mode): ReactElement {
    const label = t(`transit.mode.${mode}`);
    const isSelected = !options.excludedModes.includes(mode);
    const color = isSelected ? 'primaryText' : 'captionText';
    return (
      <Touchable
        key={mode}
        accessibilityLabel={label}
        aria-selected={isSelected}
        onPress={() => selectMode(mode)}
        style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
      >
        <Icon icon={MODE_ICONS[mode]} color={color} />
        <Text variant="caption" weight="semiBold" color={color}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.tiles}>{DISPLAYED_MODES.map(renderTile)}</View>
      {isErrorShown && (
        <Callout
          icon={Info}
          severity="warning"
          text={t('planner.options.lastMode')}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryBackground,
  },
}));
