import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import type { JourneyEnd } from '../../../domain/types';
import { joinSpokenParts } from '../../../i18n/formatText';
import { createStylesHook, iconSizes, radii, spacing } from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import { formatEndLabel } from '../../../i18n/formatJourney';
import { TileButton } from './TileButton';

const RAIL_WIDTH = iconSizes.md;

/** Half of the dotted rail. iOS cannot draw a dotted border on a single side. */
function RailDots({ isVisible }: { isVisible: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {isVisible &&
        [0, 1, 2].map(index => <View key={index} style={styles.dot} />)}
    </View>
  );
}

interface FieldProps {
  field: JourneyEndField;
  end: JourneyEnd | null;
  onEdit: (field: JourneyEndField) => void;
}

function Field({ field, end, onEdit }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`planner.field.${field}`);
  const value = end ? formatEndLabel(end) : t(`planner.placeholder.${field}`);

  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([label, value])}
      onPress={() => onEdit(field)}
      style={styles.field}
    >
      <View style={styles.rail}>
        <RailDots isVisible={field === 'to'} />
        {field === 'from' ? (
          <View style={styles.ring} />
        ) : (
          <Icon icon={MapPin} color="primaryText" />
        )}
        <RailDots isVisible={field === 'from'} />
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="captionText">
          {label}
        </Text>
        <Text
          variant="rowTitle"
          weight={end ? 'semiBold' : 'medium'}
          color={end ? 'text' : 'captionText'}
        >
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

interface JourneyEndFieldsProps extends Pick<FieldProps, 'onEdit'> {
  from: JourneyEnd | null;
  to: JourneyEnd | null;
  onSwap: () => void;
}

export function JourneyEndFields({
  from,
  to,
  onEdit,
  onSwap,
}: JourneyEndFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <Field field="from" end={from} onEdit={onEdit} />
        <View style={styles.separator} />
        <Field field="to" end={to} onEdit={onEdit} />
      </View>
      <TileButton
        icon={ArrowUpDown}
        severity="primary"
        accessibilityLabel={t('planner.swap')}
        onPress={onSwap}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fields: { flex: 1 },
  field: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.sm },
  separator: {
    height: 1,
    marginLeft: RAIL_WIDTH + spacing.md,
    backgroundColor: colors.border,
  },
  rail: { width: RAIL_WIDTH, alignItems: 'center', gap: 2 },
  ring: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderColor: colors.primaryText,
    borderRadius: radii.pill,
  },
  dots: { flex: 1, justifyContent: 'space-around' },
  dot: {
    width: 3,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
}));
