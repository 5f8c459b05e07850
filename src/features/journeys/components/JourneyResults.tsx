import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProviderContent, retryLoad } from '../../../components/states';
import {
  Button,
  List,
  showToast,
  Skeleton,
  type Action,
  type StateMessageProps,
} from '../../../components/ui';
import {
  findFastestJourney,
  getAvailableJourneys,
  type PageDirection,
} from '../../../domain/journeys/journeyList';
import type { Journey, Leg } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { i18n } from '../../../i18n/i18n';
import { sizes, spacing } from '../../../theme';
import type { JourneyPlanState } from '../../../data/hooks/useJourneyPlan';
import { JourneyCard, JourneyCardSkeleton } from './JourneyCard';
import { UpdateTime } from './UpdateTime';

interface JourneyResultsProps {
  plan: JourneyPlanState;
  now: number;
  precedingLegs?: Leg[];
  /** Replaces the "Eerder" button. */
  header?: ReactElement;
  /** Shown when no journey is found, above `exitAction`. */
  emptyText: string;
  exitAction: Action;
  onJourneyPress: (journey: Journey) => void;
}

function createEmptyMessage(
  { ignoreOptions }: JourneyPlanState,
  text: string,
  exitAction: Action,
): StateMessageProps {
  const message = {
    icon: RouteOff,
    title: i18n.t('journeys.results.empty.title'),
    text,
    action: exitAction,
  };
  if (ignoreOptions === null) {
    return message;
  }
  return {
    ...message,
    text: i18n.t('journeys.results.empty.optionsText'),
    action: {
      label: i18n.t('journeys.results.empty.ignoreOptions'),
      onPress: ignoreOptions,
    },
    secondaryAction: exitAction,
  };
}

/** The journeys of a plan with its paging buttons, or its loading, empty or error state. */
export function JourneyResults({
  plan,
  now,
  precedingLegs,
  header,
  emptyText,
  exitAction,
  onJourneyPress,
}: JourneyResultsProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const { journeys, loadState } = plan;
  const nextJourney = getAvailableJourneys(journeys, now).at(0);
  const fastestJourney = findFastestJourney(journeys, now);

  function renderPageButton(direction: PageDirection): ReactElement {
    const paging = plan.paging[direction];
    return paging ? (
      <Button
        variant="text"
        icon={direction === 'earlier' ? ChevronUp : ChevronDown}
        label={t(`journeys.results.${direction}`)}
        isLoading={paging.isLoading}
        onPress={() =>
          paging.loadPage(page => {
            if (!page?.journeys.length) {
              const messageKey = page ? 'emptyPage' : 'pageError';
              showToast({
                message: t(`journeys.results.${messageKey}.${direction}`),
                severity: 'warning',
              });
            }
          })
        }
      />
    ) : (
      <View style={styles.spacer} />
    );
  }

  return (
    <ProviderContent
      loadState={loadState}
      skeleton={
        <View style={styles.skeleton}>
          <Skeleton repeatCount={5}>
            <JourneyCardSkeleton />
          </Skeleton>
        </View>
      }
      emptyMessage={
        journeys.length === 0
          ? createEmptyMessage(plan, emptyText, exitAction)
          : null
      }
    >
      <List
        testID="journey-list"
        data={journeys}
        keyExtractor={journey => journey.id}
        renderItem={({ item }) => (
          <JourneyCard
            journey={item}
            precedingLegs={precedingLegs}
            now={now}
            isNext={item === nextJourney}
            isFastest={item === fastestJourney}
            onPress={onJourneyPress}
          />
        )}
        ListHeaderComponent={header ?? renderPageButton('earlier')}
        ListFooterComponent={
          <View style={{ paddingBottom }}>
            {renderPageButton('later')}
            <UpdateTime dataState={loadState} now={now} />
          </View>
        }
        refreshing={loadState.isRefreshing}
        onRefresh={() => retryLoad(loadState)}
        contentContainerStyle={styles.list}
      />
    </ProviderContent>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: sizes.touchTarget },
  spacer: { height: spacing.md },
});
