import { Fragment, type ReactElement } from 'react';
import { Divider } from '../../../components/ui';
import type { SearchSuggestion } from '../../../domain/search/searchSuggestions';
import { SuggestionRow, type SelectResult } from './SuggestionRow';

interface SuggestionListProps {
  suggestions: SearchSuggestion[];
  onSelect: SelectResult;
}

function getSuggestionKey({ result }: SearchSuggestion): string {
  const { category, name, location } = result;
  return `${category},${name},${location.lat},${location.lon}`;
}

export function SuggestionList({
  suggestions,
  onSelect,
}: SuggestionListProps): ReactElement[] {
  return suggestions.map((suggestion, index) => (
    <Fragment key={getSuggestionKey(suggestion)}>
      {index > 0 && <Divider />}
      <SuggestionRow {...suggestion} onSelect={onSelect} />
    </Fragment>
  ));
}
