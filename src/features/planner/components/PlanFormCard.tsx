import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../components/ui';
import { changeArriveBy, swapEnds } from '../../../domain/planning/planForm';
import type { PlanForm } from '../../../domain/types';
import { useServices } from '../../../services';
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
  onEditField: (field: JourneyEndField) => void;
  onEditTime: () => void;
  onEditOptions: () => void;
}

export function PlanFormCard({
  form,
  activeOptionCount,
  onChange,
  onEditField,
  onEditTime,
  onEditOptions,
}: PlanFormCardProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { from, to, via, time, arriveBy } = form;

  function selectArriveBy(value: boolean): void {
    onChange(changeArriveBy(time, value, clock.getCurrentTime()));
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
        onSwap={() => onChange(swapEnds(form))}
      />
      <View style={styles.inset}>
        {via ? (
          <ViaField
            via={via}
            onEdit={onEditOptions}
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
          onChange={selectArriveBy}
        />
        <View style={styles.buttons}>
          <TimeButton value={form} onPress={onEditTime} />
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
    paddingVertical: spacing.xs,
  },
  inset: { paddingRight: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
