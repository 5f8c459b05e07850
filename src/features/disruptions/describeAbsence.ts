import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { hasData, type DataState } from '../../data/hooks/useLoadState';
import { capitalizeFirstLetter } from '../../domain/search/text';
import { formatSpokenClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

interface Absence {
  icon: LucideIcon;
  title: string;
  text: string;
  /** True only for a fresh and complete response. */
  isCertain: boolean;
}

interface ListState {
  loadState: DataState;
  plannedLoadState: DataState;
  isComplete: boolean;
}

function describeUncertainAbsence(
  reason: 'noneEarlier' | 'incomplete' | 'noMatchEarlier',
  loadState: DataState,
  now: number,
): Absence {
  const updatedAt = hasData(loadState) ? loadState.updatedAt : now;
  const time = capitalizeFirstLetter(formatSpokenClockTime(updatedAt, now));
  return {
    icon: ClockAlert,
    title: i18n.t('disruptions.unknown'),
    text: i18n.t(`disruptions.${reason}`, { time }),
    isCertain: false,
  };
}

export function describeNoDisruptions(
  { loadState, isComplete }: ListState,
  now: number,
): Absence {
  if (loadState.status === 'fresh' && isComplete) {
    return {
      icon: CircleCheck,
      title: i18n.t('disruptions.none'),
      text: i18n.t('disruptions.noneText'),
      isCertain: true,
    };
  }
  const reason = isComplete ? 'noneEarlier' : 'incomplete';
  return describeUncertainAbsence(reason, loadState, now);
}

export function describeNoMatch(
  { loadState, plannedLoadState, isComplete }: ListState,
  now: number,
): Absence {
  return loadState.status === 'fresh' && isComplete && hasData(plannedLoadState)
    ? {
        icon: SearchX,
        title: i18n.t('disruptions.noMatch'),
        text: i18n.t('disruptions.noMatchText'),
        isCertain: true,
      }
    : describeUncertainAbsence('noMatchEarlier', loadState, now);
}
