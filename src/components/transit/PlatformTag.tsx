import type { ReactElement } from 'react';
import { hasPlatformChanged } from '../../domain/places/stop';
import { formatPlatform, type PlatformFields } from '../../i18n/formatTransit';
import { Tag } from '../ui';

export function PlatformTag(fields: PlatformFields): ReactElement | null {
  const label = formatPlatform(fields);
  if (label === null) {
    return null;
  }
  const hasChanged = hasPlatformChanged(
    fields.platform,
    fields.plannedPlatform,
  );
  return <Tag label={label} severity={hasChanged ? 'danger' : 'neutral'} />;
}
