import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import { TimelineRow } from '../../../components/transit';
import { ScreenHeader, Skeleton, SkeletonBlock } from '../../../components/ui';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { createStylesHook, spacing, useTheme } from '../../../theme';

function TripSkeleton(): ReactElement {
  const stroke = { color: useTheme().colors.border };
  return (
    <Skeleton repeatCount={14}>
      <TimelineRow
        time={<SkeletonBlock width={44} height={20} />}
        node={stroke}
        strokeAbove={stroke}
        strokeBelow={stroke}
        verticalPadding={spacing.lg}
      >
        <SkeletonBlock width="60%" height={20} />
      </TimelineRow>
    </Skeleton>
  );
}

/** The screen while the trip is loading or has failed to load. */
export function TripPlaceholder({
  loadState,
}: {
  loadState: LoadState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <ScreenHeader title={t('trips.title')} />
      <ProviderContent loadState={loadState} skeleton={<TripSkeleton />} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
}));
