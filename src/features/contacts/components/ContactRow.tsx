import CircleX from 'lucide-react-native/icons/circle-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton, ListRow, Text } from '../../../components/ui';
import {
  createStylesHook,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import type { ContactEntry } from '../contactEntries';

interface ContactRowProps {
  entry: ContactEntry;
  isLoading: boolean;
  onSelect: (entry: ContactEntry) => void;
  onRemoveCorrection: (entry: ContactEntry) => void;
}

export const ContactRow = memo(function ContactRow({
  entry,
  isLoading,
  onSelect,
  onRemoveCorrection,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [initial] = Array.from(entry.name.toUpperCase());
  const { correctedLocation } = entry;

  return (
    <View style={styles.container}>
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
        subtitle={
          correctedLocation
            ? t('contacts.correction.label', {
                address: correctedLocation.label,
              })
            : entry.addressLabel
        }
        trailing={isLoading && <ActivityIndicator color={colors.primaryText} />}
        aria-busy={isLoading}
        onPress={() => onSelect(entry)}
        style={styles.row}
      />
      {correctedLocation && (
        <IconButton
          icon={CircleX}
          color="captionText"
          accessibilityLabel={t('contacts.correction.clear', {
            name: entry.name,
          })}
          onPress={() => onRemoveCorrection(entry)}
          style={styles.clearButton}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clearButton: { marginLeft: -spacing.lg, marginRight: spacing.xs },
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryBackground,
  },
}));
