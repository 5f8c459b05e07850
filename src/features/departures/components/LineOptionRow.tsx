import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListRow } from '../../../components/ui';
import { createStylesHook, radii, spacing } from '../../../theme';

interface LineOptionRowProps {
  leading?: ReactElement;
  title: string;
  accessibilityLabel: string;
  isChecked: boolean;
  onPress: () => void;
}

export function LineOptionRow({
  isChecked,
  ...rowProps
}: LineOptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      accessibilityRole="checkbox"
      aria-checked={isChecked}
      trailing={
        <View style={[styles.checkbox, isChecked && styles.checked]}>
          {isChecked && <Icon icon={Check} color="onPrimary" />}
        </View>
      }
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
