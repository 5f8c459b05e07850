export { SearchResults } from './components/SearchResults';
export { SuggestionList } from './components/SuggestionList';
export type { SelectResult } from './components/SuggestionRow';
export {
  useStoredSuggestions,
  type SearchScope,
} from './hooks/useStoredSuggestions';
