import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ScreenHeader } from '../../../components/ui';
import type { DataState } from '../../../data/hooks/useLoadState';
import { getDistinctTown } from '../../../domain/places/stop';
import type { Stop } from '../../../domain/types';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import {
  joinCaptionParts,
  lowercaseFirstLetter,
} from '../../../i18n/formatText';
import { formatClockTime } from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';

interface BoardHeaderProps {
  name: string;
  /** Undefined hides the buttons. */
  stop: Stop | undefined;
  dataState: DataState;
  isFavourite: boolean;
  onToggleFavourite: () => void;
  onOpenOptions: () => void;
}

/** "Amsterdam · bijgewerkt 09:58". DataAgeBanner gives the time of data that is not fresh. */
function formatSubtitle(
  town: string,
  state: DataState,
  isNarrow: boolean,
): string {
  if (state.status !== 'fresh') {
    return town;
  }
  const time = formatClockTime(state.updatedAt);
  const updateText = i18n.t('time.updatedAt', { time });
  return town === ''
    ? updateText
    : joinCaptionParts([
        town,
        isNarrow ? time : lowercaseFirstLetter(updateText),
      ]);
}

export function BoardHeader({
  name,
  stop,
  dataState,
  isFavourite,
  onToggleFavourite,
  onOpenOptions,
}: BoardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const town = stop ? getDistinctTown(name, stop.town) : '';
  return (
    <ScreenHeader
      title={name}
      subtitle={formatSubtitle(town, dataState, isNarrow)}
      rightButtonCount={2}
      rightButton={
        stop && (
          <View style={styles.buttons}>
            <IconButton
              icon={Star}
              color={isFavourite ? 'favourite' : 'text'}
              isFilled={isFavourite}
              accessibilityLabel={t(
                isFavourite
                  ? 'departures.favourite.remove'
                  : 'departures.favourite.add',
              )}
              onPress={onToggleFavourite}
            />
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('board.options.open')}
              onPress={onOpenOptions}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
