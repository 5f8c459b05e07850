import { memo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ListRow, Text } from '../../../components/ui';
import {
  createStylesHook,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  useTheme,
} from '../../../theme';
import type { ContactEntry } from '../contactEntries';

interface ContactRowProps {
  entry: ContactEntry;
  isLoading: boolean;
  onSelect: (entry: ContactEntry) => void;
}

export const ContactRow = memo(function ContactRow({
  entry,
  isLoading,
  onSelect,
}: ContactRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [initial] = Array.from(entry.name.toUpperCase());

  return (
    <ListRow
      leading={
        <View style={styles.avatar}>
          <Text
            weight="bold"
            color="primaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {initial}
          </Text>
        </View>
      }
      title={entry.name}
      subtitle={entry.addressLabel}
      trailing={isLoading && <ActivityIndicator color={colors.primaryText} />}
      aria-busy={isLoading}
      onPress={() => onSelect(entry)}
    />
  );
});

const useStyles = createStylesHook(colors => ({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryBackground,
  },
}));
