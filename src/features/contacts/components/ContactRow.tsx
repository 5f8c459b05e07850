import CircleX from 'lucide-react-native/icons/circle-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton, ListRow, showToast, Text } from '../../../components/ui';
import type { Location } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';
import {
  createStylesHook,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import { findCorrectedLocation, type ContactEntry } from '../contactEntries';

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
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [initial] = Array.from(entry.name.toUpperCase());
  const { setAddressCorrection, removeAddressCorrections } =
    useUserDataActions();
  const correctedLocation = useUserData(state =>
    findCorrectedLocation(entry, state.addressCorrections),
  );

  async function removeCorrection(location: Location): Promise<void> {
    if ((await removeAddressCorrections([entry.addressKey])) === 'stored') {
      showToast({
        message: t('contacts.correction.cleared'),
        action: {
          label: t('common.undo'),
          onPress: () => setAddressCorrection(entry.addressKey, location),
        },
      });
    }
  }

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
          onPress={() => removeCorrection(correctedLocation)}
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
