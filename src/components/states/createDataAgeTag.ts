import type { DataState } from '../../data/hooks/useLoadState';
import { formatDayAndTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import type { TagProps } from '../ui';

/** Returns the mark of a row or card whose data is offline or stale, otherwise null. */
export function createDataAgeTag(
  state: DataState,
  now: number,
): TagProps | null {
  if (state.status !== 'offline' && state.status !== 'stale') {
    return null;
  }
  const time = formatDayAndTime(state.updatedAt, now);
  return state.status === 'offline'
    ? { label: i18n.t('states.offlineSince', { time }), severity: 'warning' }
    : { label: i18n.t('states.staleSince', { time }), severity: 'neutral' };
}

/** Marks a row only when the banner of its list does not say the same. */
export function createRowAgeTag(
  state: DataState,
  listStatus: DataState['status'],
  now: number,
): TagProps | null {
  return state.status === listStatus ? null : createDataAgeTag(state, now);
}
