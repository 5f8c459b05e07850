import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { getPlaceIcon, MODE_ICONS } from '../../../components/transit';
import { Icon, IconTile, ListRow } from '../../../components/ui';
import type { SearchSuggestion } from '../../../domain/search/searchSuggestions';
import { getPrimaryMode } from '../../../domain/places/stop';
import type { Place, SearchResult } from '../../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import { i18n } from '../../../i18n/i18n';
import type { Severity } from '../../../theme';

export type SelectResult = (result: SearchResult, place?: Place) => void;

interface RowContent {
  icon: LucideIcon;
  severity: Severity;
  details: (string | undefined)[];
}

function getRowContent({ result, place }: SearchSuggestion): RowContent {
  const areaNames = [result.town, result.qualifier];
  if (place) {
    return {
      icon: getPlaceIcon(place),
      severity: 'primary',
      details: [result.location.label],
    };
  }
  if (result.category === 'stop') {
    const mode = getPrimaryMode(result.stop?.modes ?? []);
    return {
      icon: MODE_ICONS[mode],
      severity: 'primary',
      details: [i18n.t(`transit.stopKind.${mode}`), ...areaNames],
    };
  }
  return {
    icon: result.category === 'pointOfInterest' ? Landmark : MapPin,
    severity: 'neutral',
    details: [i18n.t(`search.category.${result.category}`), ...areaNames],
  };
}

export const SuggestionRow = memo(function SuggestionRow({
  onSelect,
  ...suggestion
}: SearchSuggestion & { onSelect: SelectResult }): ReactElement {
  const { result, source, place } = suggestion;
  const { icon, severity, details } = getRowContent(suggestion);
  const spokenSource =
    (source === 'favourite' || source === 'recent') &&
    i18n.t(`search.source.${source}`);

  return (
    <ListRow
      leading={<IconTile icon={icon} severity={severity} />}
      title={result.name}
      subtitle={joinCaptionParts(details)}
      trailing={
        <>
          {source === 'favourite' && (
            <Icon icon={Star} color="favourite" isFilled />
          )}
          {source === 'recent' && <Icon icon={History} color="captionText" />}
        </>
      }
      accessibilityLabel={joinSpokenParts([
        result.name,
        ...details,
        spokenSource,
      ])}
      onPress={() => onSelect(result, place)}
    />
  );
});
