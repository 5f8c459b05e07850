import Info from 'lucide-react-native/icons/info';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareUser from 'lucide-react-native/icons/square-user';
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
  correctionCount: number;
  onClearCorrections: () => void;
  onClearRecentStops: () => void;
  onClearRecentSearches: () => void;
  onOpenAttribution: () => void;
}

export function DataSection({
  hasRecentSearches,
  correctionCount,
  onClearCorrections,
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
        {correctionCount > 0 && (
          <ListRow
            leading={<IconTile icon={SquareUser} />}
            title={t('settings.data.clearCorrections')}
            subtitle={t('settings.data.correctionCount', {
              count: correctionCount,
            })}
            onPress={onClearCorrections}
          />
        )}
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
