import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconTile,
  KeyboardAvoidingScreen,
  ListRow,
  ScreenHeader,
  ScreenScrollView,
  SectionTitle,
  Text,
  TextField,
  type Action,
} from '../../../components/ui';
import type { SearchSuggestion } from '../../../domain/search/searchSuggestions';
import { isSearchActive } from '../../../domain/search/searchText';
import type { JourneyEnd } from '../../../domain/types';
import { createStylesHook, spacing } from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import {
  SearchResults,
  SuggestionList,
  type SearchScope,
  type SelectResult,
} from '../../search';
import { ShortcutChips } from '../components/ShortcutChips';

const SECTION_SOURCES = ['recent', 'favourite'] as const;

interface LocationSearchScreenViewProps {
  field: JourneyEndField | 'via';
  scope: SearchScope;
  text: string;
  storedSuggestions: SearchSuggestion[];
  /** Undefined without a map, and for a via stop. */
  mapAction: Action | undefined;
  onChangeText: (text: string) => void;
  onSelect: SelectResult;
  onFill: (field: JourneyEndField, end: JourneyEnd) => void;
}

export function LocationSearchScreenView({
  field,
  scope,
  text,
  storedSuggestions,
  mapAction,
  onChangeText,
  onSelect,
  onFill,
}: LocationSearchScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sections = SECTION_SOURCES.map(source => ({
    source,
    suggestions: storedSuggestions.filter(
      suggestion => suggestion.source === source,
    ),
  })).filter(({ suggestions }) => suggestions.length > 0);

  return (
    <KeyboardAvoidingScreen style={styles.screen}>
      <ScreenHeader title={t(`planner.field.${field}`)} />
      <View style={styles.field}>
        <TextField
          autoFocus
          label={t(`search.fieldLabel.${scope}`)}
          value={text}
          onChangeText={onChangeText}
        />
      </View>
      {isSearchActive(text) ? (
        <SearchResults
          text={text}
          scope={scope}
          alternative={mapAction}
          onSelect={onSelect}
        />
      ) : (
        <ScreenScrollView keyboardDismissMode="on-drag">
          {field !== 'via' && <ShortcutChips field={field} onFill={onFill} />}
          {mapAction && (
            <ListRow
              leading={<IconTile icon={MapIcon} severity="primary" />}
              title={mapAction.label}
              hasChevron
              onPress={mapAction.onPress}
              style={[styles.rows, styles.mapRow]}
            />
          )}
          {sections.map(({ source, suggestions }) => (
            <View key={source}>
              <SectionTitle title={t(`search.section.${source}`)} />
              <View style={styles.rows}>
                <SuggestionList suggestions={suggestions} onSelect={onSelect} />
              </View>
            </View>
          ))}
          {sections.length === 0 && (
            <Text color="captionText" style={styles.hint}>
              {t(`search.hint.${scope}`)}
            </Text>
          )}
        </ScreenScrollView>
      )}
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.cardBackground },
  field: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  rows: { marginHorizontal: -spacing.lg },
  mapRow: { marginBottom: -spacing.md },
  hint: { padding: spacing.xl, textAlign: 'center' },
}));
