import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, ScreenScrollView } from '../../../components/ui';
import type { PlanErrorKind } from '../../../domain/planning/planValidation';
import { CommuteCard } from '../../commute';
import { ActiveJourneyCard } from '../../journeys';
import {
  PlanFormCard,
  type PlanFormCardProps,
} from '../components/PlanFormCard';
import { RecentPlanList, type PlanEnds } from '../components/RecentPlanList';
import { ShortcutChips } from '../components/ShortcutChips';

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
  return (
    <ScreenScrollView>
      <ActiveJourneyCard />
      <CommuteCard />
      <PlanFormCard {...formProps} />
      <ShortcutChips
        isCompact
        field="to"
        currentLocationField="from"
        onFill={(field, end) => formProps.onChange({ [field]: end })}
      />
      {errorKind && (
        <Callout
          icon={CircleAlert}
          severity="danger"
          text={t(`planner.error.${errorKind}`)}
        />
      )}
      {!isOnline && (
        <Callout
          icon={WifiOff}
          severity="warning"
          text={t('planner.offline')}
        />
      )}
      <Button
        label={t('planner.submit')}
        trailingIcon={ArrowRight}
        isDisabled={!isOnline}
        onPress={onSubmit}
      />
      <RecentPlanList plans={recentPlans} onSelect={onSubmit} />
    </ScreenScrollView>
  );
}
