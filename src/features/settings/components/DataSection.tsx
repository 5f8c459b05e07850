import Info from 'lucide-react-native/icons/info';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/ui';

export interface DataSectionProps {
  hasRecentSearches: boolean;
  onClearRecentStops: () => void;
  onClearRecentSearches: () => void;
  onOpenAttribution: () => void;
}

export function DataSection({
  hasRecentSearches,
  onClearRecentStops,
  onClearRecentSearches,
  onOpenAttribution,
}: DataSectionProps): ReactElement {
  const { t } = useTranslation();
  const emptyText = t('settings.data.nothingToClear');
  return (
    <>
      <SectionTitle title={t('settings.data.title')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={RotateCcwClock} />}
          title={t('settings.data.clearRecentStops')}
          subtitle={t('settings.data.clearRecentStopsText')}
          onPress={onClearRecentStops}
        />
        <ListRow
          leading={<IconTile icon={SearchX} />}
          title={t('settings.data.clearRecentSearches')}
          subtitle={hasRecentSearches ? undefined : emptyText}
          disabled={!hasRecentSearches}
          onPress={onClearRecentSearches}
        />
        <ListRow
          leading={<IconTile icon={Info} />}
          title={t('settings.attribution.title')}
          hasChevron
          onPress={onOpenAttribution}
        />
      </ListCard>
    </>
  );
}
