import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TagProps } from '../../../components/ui';
import type { Journey, Place } from '../../../domain/types';
import { spacing } from '../../../theme';
import { GuidanceCard, type GuidanceCardProps } from '../../journeys';
import { SavedJourneyCard } from './SavedJourneyCard';
import { SwipeToDelete } from './SwipeToDelete';

export type SavedGroupName = 'active' | 'upcoming' | 'ended';

interface SavedJourneyRowProps {
  journey: Journey;
  group: SavedGroupName;
  extraTags?: TagProps[];
  places: Place[];
  now: number;
  onOpen: (journey: Journey) => void;
  onRemove: (journeys: Journey[]) => void;
}

export const SavedJourneyRow = memo(function SavedJourneyRow({
  journey,
  group,
  extraTags = [],
  places,
  now,
  onOpen,
  onRemove,
}: SavedJourneyRowProps): ReactElement {
  const { t } = useTranslation();
  const removeJourney = (): void => onRemove([journey]);

  function renderCard(isSwiped: boolean): ReactElement {
    const cardProps: GuidanceCardProps = {
      journey,
      places,
      now,
      extraTags,
      accessibilityActions: [{ name: 'delete', label: t('saved.remove') }],
      onAccessibilityAction: removeJourney,
      onPress: () => {
        // The card follows the finger, so the end of a swipe can count as a press.
        if (!isSwiped) {
          onOpen(journey);
        }
      },
    };
    return group === 'active' ? (
      <GuidanceCard {...cardProps} />
    ) : (
      <SavedJourneyCard {...cardProps} hasEnded={group === 'ended'} />
    );
  }

  return (
    <View style={styles.row}>
      {/* The key resets the swipe offset when the list recycles this row. */}
      <SwipeToDelete key={journey.id} onDelete={removeJourney}>
        {renderCard}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs + 1 } });
