import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { LoadErrorMessage, retryLoad } from '../../../components/states';
import { ListRowSkeleton, Skeleton } from '../../../components/ui';
import { isSearchTextTooLong } from '../../../domain/search/searchText';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useLocationSearch } from '../hooks/useLocationSearch';
import type { SearchScope } from '../hooks/useStoredSuggestions';
import { SearchMessage } from './SearchMessage';
import { SuggestionList } from './SuggestionList';
import type { SelectResult } from './SuggestionRow';

const SKELETON_ROW_COUNT = 4;

interface SearchContentProps {
  text: string;
  scope: SearchScope;
  onSelect: SelectResult;
}

function SearchContent({
  text,
  scope,
  onSelect,
}: SearchContentProps): ReactElement {
  const { suggestions, answeredText, loadState } = useLocationSearch(
    text,
    scope,
  );
  const errorKind = loadState.status === 'error' ? loadState.errorKind : null;

  if (suggestions.length === 0 && answeredText !== null) {
    return <SearchMessage text={answeredText} />;
  }
  return (
    <>
      <SuggestionList suggestions={suggestions} onSelect={onSelect} />
      {errorKind !== null && (
        <LoadErrorMessage
          isInline
          errorKind={errorKind}
          onRetry={() => retryLoad(loadState)}
        />
      )}
      {answeredText === null && errorKind === null && (
        <Skeleton
          repeatCount={suggestions.length === 0 ? SKELETON_ROW_COUNT : 1}
        >
          <ListRowSkeleton />
        </Skeleton>
      )}
    </>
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
  const content = isSearchTextTooLong(contentProps.text) ? (
    <SearchMessage text={contentProps.text} />
  ) : (
    <SearchContent {...contentProps} />
  );

  return isInline ? (
    content
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    >
      {content}
    </ScrollView>
  );
}
