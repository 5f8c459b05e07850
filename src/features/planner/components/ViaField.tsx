import CircleX from 'lucide-react-native/icons/circle-x';
import Plus from 'lucide-react-native/icons/plus';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import type { StopReference } from '../../../domain/types';
import { createStylesHook, radii, sizes, spacing } from '../../../theme';

interface ViaFieldProps {
  via: StopReference | null;
  onEdit: () => void;
  onRemove: () => void;
}

export function ViaField({
  via,
  onEdit,
  onRemove,
}: ViaFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = via
    ? t('planner.via', { stopName: via.name })
    : t('planner.options.addVia');

  return (
    <View style={styles.field}>
      <Touchable
        accessibilityLabel={label}
        onPress={onEdit}
        style={styles.button}
      >
        <Icon
          icon={via ? Waypoints : Plus}
          color={via ? 'primaryText' : 'captionText'}
        />
        <Text
          weight={via ? 'semiBold' : 'medium'}
          color={via ? 'text' : 'captionText'}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {via && (
        <IconButton
          icon={CircleX}
          color="captionText"
          accessibilityLabel={t('planner.removeVia', { stopName: via.name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
}));
