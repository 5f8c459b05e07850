import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DataAgeBanner } from '../../../components/states';
import {
  KeyboardAvoidingScreen,
  StateMessage,
  TextField,
} from '../../../components/ui';
import { isSearchActive } from '../../../domain/search/searchText';
import { createStylesHook, spacing } from '../../../theme';
import { SearchResults } from '../../search';
import {
  StoredStopList,
  type StoredStopListProps,
} from '../components/StoredStopList';

interface DeparturesScreenViewProps extends StoredStopListProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onOpenNearby: () => void;
}

export function DeparturesScreenView({
  searchText,
  onChangeSearchText,
  onOpenNearby,
  ...listProps
}: DeparturesScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { favourites, favouriteList, recentStops, onOpenStop } = listProps;
  const isSearching = isSearchActive(searchText);

  function renderContent(): ReactElement {
    if (isSearching) {
      return (
        <SearchResults
          text={searchText}
          scope="stops"
          onSelect={({ stop }) => stop && onOpenStop(stop)}
        />
      );
    }
    if (favourites.length > 0 || recentStops.length > 0) {
      return <StoredStopList {...listProps} />;
    }
    return (
      <StateMessage
        icon={Star}
        title={t('departures.welcome.title')}
        text={t('departures.welcome.text')}
        action={{
          label: t('departures.welcome.action'),
          onPress: onOpenNearby,
        }}
      />
    );
  }

  return (
    <KeyboardAvoidingScreen style={isSearching && styles.searching}>
      <View style={styles.searchField}>
        <TextField
          label={t('departures.searchLabel')}
          value={searchText}
          onChangeText={onChangeSearchText}
          isOutlined
        />
      </View>
      {renderContent()}
      {!isSearching && (
        <DataAgeBanner loadState={favouriteList.loadState} showsError />
      )}
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createStylesHook(colors => ({
  searching: { backgroundColor: colors.cardBackground },
  searchField: { padding: spacing.lg, paddingBottom: spacing.sm },
}));
