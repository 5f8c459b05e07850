import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlaceIcon } from '../../../components/transit';
import { Chip } from '../../../components/ui';
import type { JourneyEnd, Place } from '../../../domain/types';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { usePlanFormState } from '../../../store';
import type { JourneyEndField } from '../../../types/navigation';
import { createPlaceEnd, isPlaceEnd, useEditPlace } from '../../places';

export interface ShortcutProps {
  field: JourneyEndField;
  onFill: (field: JourneyEndField, end: JourneyEnd) => void;
}

export function PlaceChip({
  place,
  field,
  onFill,
}: ShortcutProps & { place: Place }): ReactElement {
  const { t } = useTranslation();
  const editPlace = useEditPlace();
  const isSelected = usePlanFormState(({ form }) =>
    isPlaceEnd(form[field], place),
  );
  return (
    <Chip
      icon={getPlaceIcon(place)}
      label={formatPlaceName(place)}
      isSelected={isSelected}
      accessibilityActions={[{ name: 'edit', label: t('places.edit') }]}
      onAccessibilityAction={() => editPlace(place)}
      onLongPress={() => editPlace(place)}
      onPress={() => onFill(field, createPlaceEnd(place))}
    />
  );
}
