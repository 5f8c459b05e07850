import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import type { Mode } from '../../../domain/types';
import { createStylesHook, sizes, spacing } from '../../../theme';

interface ModeTabsProps {
  modes: Mode[];
  /** Null selects all modes. */
  selectedMode: Mode | null;
  onChange: (mode: Mode | null) => void;
}

/** The tabs share the width, and scroll when their labels need more. */
export function ModeTabs({
  modes,
  selectedMode,
  onChange,
}: ModeTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessibilityRole="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {[null, ...modes].map(mode => {
          const isSelected = mode === selectedMode;
          const color = isSelected ? 'primaryText' : 'captionText';
          const label = mode ? t(`transit.mode.${mode}`) : t('board.allModes');
          return (
            <Touchable
              key={label}
              accessibilityRole="tab"
              accessibilityLabel={label}
              aria-selected={isSelected}
              onPress={() => onChange(mode)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="label" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primaryText },
}));
