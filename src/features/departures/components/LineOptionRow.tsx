import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { Icon, ListRow } from '../../../components/ui';
import type { LineOption } from '../../../domain/boards/lineOptions';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { formatLineDestination } from '../../../i18n/formatTransit';
import { createStylesHook, radii, spacing } from '../../../theme';

interface LineOptionRowProps {
  /** Null is the row for all lines. */
  option: LineOption | null;
  isChecked: boolean;
  onPress: () => void;
}

export function LineOptionRow({
  option,
  isChecked,
  onPress,
}: LineOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasBadge = !useHasLargeText() && option !== null;
  const destination = option?.lineDirection.destination ?? '';
  const label = option
    ? formatLineDestination(option.line, destination)
    : t('departures.lineFilter.allLines');

  return (
    <ListRow
      leading={hasBadge && <LineBadge {...option.line} />}
      title={hasBadge ? destination : label}
      accessibilityLabel={label}
      accessibilityRole="checkbox"
      aria-checked={isChecked}
      trailing={
        <View style={[styles.checkbox, isChecked && styles.checked]}>
          {isChecked && <Icon icon={Check} color="onPrimary" />}
        </View>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  row: { paddingVertical: spacing.sm + 2 },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.captionText,
    borderRadius: radii.tag,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
