import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { LoadErrorMessage, retryLoad } from '../../../components/states';
import type { Action } from '../../../components/ui';
import { isSearchTextTooLong } from '../../../domain/search/searchText';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useLocationSearch } from '../hooks/useLocationSearch';
import type { SearchScope } from '../hooks/useStoredSuggestions';
import { SearchMessage } from './SearchMessage';
import { SearchProgress } from './SearchProgress';
import { SuggestionList } from './SuggestionList';
import type { SelectResult } from './SuggestionRow';

interface SearchContentProps {
  text: string;
  scope: SearchScope;
  /** Another way to choose, for a text without results. */
  alternative?: Action;
  onSelect: SelectResult;
}

function SearchContent({
  text,
  scope,
  alternative,
  onSelect,
}: SearchContentProps): ReactElement {
  const { suggestions, isLoading, loadState } = useLocationSearch(text, scope);

  function renderStatus(): ReactElement | false {
    if (isLoading) {
      return <SearchProgress rowCount={suggestions.length} />;
    }
    if (loadState.status === 'error') {
      return (
        <LoadErrorMessage
          isInline
          errorKind={loadState.errorKind}
          onRetry={() => retryLoad(loadState)}
        />
      );
    }
    return (
      suggestions.length === 0 && (
        <SearchMessage text={text} alternative={alternative} />
      )
    );
  }

  return (
    <View>
      <SuggestionList suggestions={suggestions} onSelect={onSelect} />
      {renderStatus()}
    </View>
  );
}

interface SearchResultsProps extends SearchContentProps {
  /** Omits the scroll view, for results inside a card or a sheet. */
  isInline?: boolean;
}

/** The results for `text` in every state. Render it while `isSearchActive(text)`. */
export function SearchResults({
  isInline,
  ...contentProps
}: SearchResultsProps): ReactElement {
  const paddingBottom = useBottomInset();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentProps.text]);

  const content = isSearchTextTooLong(contentProps.text) ? (
    <SearchMessage text={contentProps.text} />
  ) : (
    <SearchContent {...contentProps} />
  );

  return isInline ? (
    content
  ) : (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    >
      {content}
    </ScrollView>
  );
}
