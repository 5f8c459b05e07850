import Bike from 'lucide-react-native/icons/bike';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '../../../components/ui';
import type { JourneyPlanState } from '../../../data/hooks/useJourneyPlan';
import { createStylesHook, spacing } from '../../../theme';

interface PlanNoticesProps {
  plan: JourneyPlanState;
}

/** Says how the results differ from what the search fields suggest. */
export function PlanNotices({ plan }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    parkedBikeLeg,
    isWalkingFallback,
    isPositionApproximate,
    areOptionsIgnored,
  } = plan;
  if (!(
    parkedBikeLeg ||
    isWalkingFallback ||
    isPositionApproximate ||
    areOptionsIgnored
  )) {
    return null;
  }

  return (
    <View style={styles.notices}>
      {isPositionApproximate && (
        <Callout
          icon={LocateFixed}
          severity="warning"
          text={t('planner.shortcut.approximate')}
        />
      )}
      {isWalkingFallback && (
        <Callout
          icon={Bike}
          severity="warning"
          text={t('journeys.results.walkingFallback')}
        />
      )}
      {parkedBikeLeg && !isWalkingFallback && (
        <Callout
          icon={Bike}
          severity="primary"
          text={t('journeys.parkedBike', { name: parkedBikeLeg.fromName })}
        />
      )}
      {areOptionsIgnored && (
        <Callout
          icon={SlidersHorizontal}
          severity="neutral"
          text={t('journeys.results.optionsIgnored')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notices: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
