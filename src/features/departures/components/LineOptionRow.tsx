import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { Icon, ListRow } from '../../../components/ui';
import type { LineOption } from '../../../domain/boards/lineOptions';
import type { BoardDirection } from '../../../domain/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinSpokenParts } from '../../../i18n/formatText';
import { formatLineHeading, formatLineName } from '../../../i18n/formatTransit';
import { i18n } from '../../../i18n/i18n';
import { createStylesHook, radii, spacing } from '../../../theme';

interface LineOptionRowProps {
  /** Null is the row for all lines. */
  option: LineOption | null;
  direction: BoardDirection;
  isOutOfService?: boolean;
  isChecked: boolean;
  onPress: () => void;
}

/** `title` follows the line's badge, and `label` names the line itself. */
function formatOption(
  { line, lineDirection: { destination } }: LineOption,
  direction: BoardDirection,
): { title: string; label: string } {
  if (destination === null) {
    const title = i18n.t('board.lineFilter.allDirections');
    return { title, label: joinSpokenParts([formatLineName(line), title]) };
  }
  return {
    title:
      direction === 'arrivals'
        ? i18n.t('transit.origin', { origin: destination })
        : destination,
    label: formatLineHeading(line, destination, direction),
  };
}

export function LineOptionRow({
  option,
  direction,
  isOutOfService,
  isChecked,
  onPress,
}: LineOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasBadge = !useHasLargeText() && option !== null;
  const { title, label } = option
    ? formatOption(option, direction)
    : { title: null, label: t('board.lineFilter.allLines') };

  return (
    <ListRow
      leading={hasBadge && <LineBadge {...option.line} />}
      title={(hasBadge && title) || label}
      subtitle={isOutOfService ? t('board.lineFilter.notRunning') : undefined}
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
