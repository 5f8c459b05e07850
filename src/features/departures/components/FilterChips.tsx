import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui';
import { joinSpokenParts } from '../../../i18n/formatText';
import { abbreviateStopName } from '../../../i18n/formatTransit';

interface FilterChipProps {
  /** True leaves only what identifies the chip. */
  isCompact: boolean;
  onPress: () => void;
  onClear: () => void;
}

export function LineFilterChip({
  count,
  isCompact,
  onPress,
  onClear,
}: FilterChipProps & { count: number }): ReactElement {
  const { t } = useTranslation();
  const isSelected = count > 0;
  const placeholder = isCompact ? '' : t('board.lineFilter.chip');
  const clearAction = { label: t('board.lineFilter.clear'), onPress: onClear };
  return (
    <Chip
      icon={ListFilter}
      label={isSelected ? String(count) : placeholder}
      accessibilityLabel={joinSpokenParts([
        t('board.lineFilter.title'),
        isSelected && t('board.lineFilter.selectedCount', { count }),
      ])}
      isSelected={isSelected}
      clearAction={isSelected && !isCompact ? clearAction : undefined}
      onPress={onPress}
    />
  );
}

export function CallFilterChip({
  stopName,
  isCompact,
  onPress,
  onClear,
}: FilterChipProps & { stopName: string | null }): ReactElement {
  const { t } = useTranslation();
  const title = t('board.callFilter.title');
  return stopName === null ? (
    <Chip
      icon={isCompact ? Search : undefined}
      label={isCompact ? '' : title}
      accessibilityLabel={title}
      onPress={onPress}
    />
  ) : (
    <Chip
      label={abbreviateStopName(stopName)}
      accessibilityLabel={t('board.callFilter.spokenChip', { stopName })}
      isSelected
      clearAction={{ label: t('board.callFilter.clear'), onPress: onClear }}
      onPress={onPress}
    />
  );
}
