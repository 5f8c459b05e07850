import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../components/ui';
import type { PlanForm } from '../../../store';
import { spacing } from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import { ArriveByControl } from './ArriveByControl';
import { JourneyEndFields } from './JourneyEndFields';
import { TileButton } from './TileButton';
import { TimeButton } from './TimeButton';
import { ViaField } from './ViaField';

export interface PlanFormCardProps {
  form: PlanForm;
  activeOptionCount: number;
  onChange: (changes: Partial<PlanForm>) => void;
  onEditField: (field: JourneyEndField | 'via') => void;
  onEditTime: () => void;
  onEditOptions: () => void;
}

export function PlanFormCard({
  form: { from, to, via, time, arriveBy },
  activeOptionCount,
  onChange,
  onEditField,
  onEditTime,
  onEditOptions,
}: PlanFormCardProps): ReactElement {
  const { t } = useTranslation();

  function changeArriveBy(value: boolean): void {
    onChange({ arriveBy: value });
    // Every journey that arrives now has already left.
    if (value && time === null) {
      onEditTime();
    }
  }

  return (
    <Card style={styles.card}>
      <JourneyEndFields
        from={from}
        to={to}
        onEdit={onEditField}
        onSwap={() => onChange({ from: to, to: from })}
      />
      <View style={styles.inset}>
        {via ? (
          <ViaField
            via={via}
            onEdit={() => onEditField('via')}
            onRemove={() => onChange({ via: null })}
          />
        ) : (
          <Divider />
        )}
      </View>
      <View style={styles.footer}>
        <ArriveByControl
          isCompact
          arriveBy={arriveBy}
          onChange={changeArriveBy}
        />
        <View style={styles.buttons}>
          <TimeButton time={time} onPress={onEditTime} />
          <TileButton
            icon={SlidersHorizontal}
            severity={activeOptionCount > 0 ? 'primary' : 'neutral'}
            badgeCount={activeOptionCount}
            accessibilityLabel={t('planner.options.spokenButton', {
              count: activeOptionCount,
            })}
            onPress={onEditOptions}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A TileButton's touch target supplies the rest of the right padding.
  card: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  inset: { paddingRight: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
