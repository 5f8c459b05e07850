import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag, type TagProps } from '../../../components/ui';
import { isTransitLeg } from '../../../domain/journeys/leg';
import type { Journey } from '../../../domain/types';
import { spacing } from '../../../theme';
import { BoardingLine } from './BoardingLine';
import { LegBar } from './LegBar';

interface JourneyOutlineProps {
  journey: Journey;
  tags: TagProps[];
  isOffline: boolean;
}

/** The rows that a result and the commute share: the legs, the first boarding and tags. */
export function JourneyOutline({
  journey: { legs },
  tags,
  isOffline,
}: JourneyOutlineProps): ReactElement {
  const boardingLeg = legs.find(isTransitLeg);
  return (
    <>
      <LegBar legs={legs} />
      {boardingLeg && <BoardingLine leg={boardingLeg} isOffline={isOffline} />}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
