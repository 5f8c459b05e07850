import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  Text,
} from '../../../components/ui';
import type { RecentPlan } from '../../../domain/types';
import { spacing } from '../../../theme';
import { formatEndLabel } from '../../../i18n/formatJourney';

export type PlanEnds = Pick<RecentPlan, 'from' | 'to'>;

interface RecentPlanListProps {
  plans: PlanEnds[];
  onSelect: (plan: PlanEnds) => void;
}

export function RecentPlanList({
  plans,
  onSelect,
}: RecentPlanListProps): ReactElement {
  const { t } = useTranslation();
  if (plans.length === 0) {
    return (
      <View style={styles.empty}>
        <Icon icon={History} size="lg" color="captionText" />
        <Text variant="caption" color="captionText" style={styles.emptyText}>
          {t('planner.recentPlans.empty')}
        </Text>
      </View>
    );
  }

  return (
    <>
      <SectionTitle title={t('planner.recentPlans.title')} />
      <ListCard>
        {plans.map((plan, index) => {
          const from = formatEndLabel(plan.from);
          const to = formatEndLabel(plan.to);
          return (
            <ListRow
              key={index}
              hasChevron
              leading={<IconTile icon={History} />}
              title={to}
              subtitle={t('planner.recentPlans.origin', { from })}
              accessibilityLabel={t('planner.recentPlans.spokenRow', {
                from,
                to,
              })}
              onPress={() => onSelect(plan)}
            />
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  emptyText: { maxWidth: 260, textAlign: 'center' },
});
