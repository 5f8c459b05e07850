import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Callout, ScreenScrollView } from '../../../components/ui';
import type { PlanErrorKind } from '../../../domain/planning/planValidation';
import { createStylesHook, spacing } from '../../../theme';
import { CommuteCard } from '../../commute';
import { ActiveJourneyCard } from '../../journeys';
import {
  PlanFormCard,
  type PlanFormCardProps,
} from '../components/PlanFormCard';
import { RecentPlanList, type PlanEnds } from '../components/RecentPlanList';
import { ShortcutChips } from '../components/ShortcutChips';

/** In a lower window, in dp at font scale 1, the plan button can be out of view. */
const MIN_HEIGHT_FOR_INLINE_BUTTON = 800;

interface PlanScreenViewProps extends PlanFormCardProps {
  errorKind: PlanErrorKind | null;
  isOnline: boolean;
  recentPlans: PlanEnds[];
  onSubmit: (ends?: PlanEnds) => void;
}

export function PlanScreenView({
  errorKind,
  isOnline,
  recentPlans,
  onSubmit,
  ...formProps
}: PlanScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isButtonFixed =
    isOnline &&
    formProps.form.to !== null &&
    height / fontScale < MIN_HEIGHT_FOR_INLINE_BUTTON;
  const submitControls = (
    <>
      {errorKind && (
        <Callout
          icon={CircleAlert}
          severity="danger"
          text={t(`planner.error.${errorKind}`)}
        />
      )}
      <Button
        label={t('planner.submit')}
        trailingIcon={ArrowRight}
        isDisabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <>
      <ScreenScrollView>
        {!isOnline && (
          <Callout
            icon={WifiOff}
            severity="warning"
            text={t('planner.offline')}
          />
        )}
        <ActiveJourneyCard />
        <CommuteCard />
        <PlanFormCard {...formProps} />
        <ShortcutChips
          isCompact
          field="to"
          currentLocationField="from"
          onFill={(field, end) => formProps.onChange({ [field]: end })}
        />
        {!isButtonFixed && submitControls}
        <RecentPlanList plans={recentPlans} onSelect={onSubmit} />
      </ScreenScrollView>
      {isButtonFixed && <View style={styles.footer}>{submitControls}</View>}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
}));
