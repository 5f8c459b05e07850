import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Construction from 'lucide-react-native/icons/construction';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DisruptionMatch } from '../../domain/disruptions/disruptionMatches';
import {
  getDisruptionCategory,
  isNightPeriod,
  listPeriods,
  type DisruptionCategory,
} from '../../domain/disruptions/disruptions';
import type { AffectedSection, Disruption } from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import type { Severity } from '../../theme';

interface Appearance {
  icon: LucideIcon;
  severity: Severity;
}

const APPEARANCES: Record<DisruptionCategory, Appearance> = {
  disruption: { icon: TriangleAlert, severity: 'danger' },
  announcement: { icon: Megaphone, severity: 'primary' },
  resolved: { icon: CircleCheck, severity: 'neutral' },
  currentWorks: { icon: Construction, severity: 'warning' },
  plannedWorks: { icon: Construction, severity: 'warning' },
};

export function getDisruptionAppearance(
  disruption: Disruption,
  now: number,
): Appearance {
  const appearance = APPEARANCES[getDisruptionCategory(disruption, now)];
  const isNightWorks =
    disruption.type === 'works' &&
    listPeriods(disruption.phases, now).every(isNightPeriod);
  return isNightWorks ? { ...appearance, icon: Moon } : appearance;
}

/** "Breukelen – Utrecht", but "Utrecht Centraal – Utrecht Overvecht". */
function formatSectionEnds({ stations }: AffectedSection): string {
  const first = stations[0].name;
  const last = stations[stations.length - 1].name;
  const shortenName = (name: string, otherName: string): string => {
    const town = name.replace(/ Centraal$/, '');
    return otherName.startsWith(town) ? name : town;
  };
  return first === last
    ? first
    : `${shortenName(first, last)} – ${shortenName(last, first)}`;
}

/** Returns "Storing Breukelen – Utrecht" for the first of `matches`, or null without one. */
export function createDisruptionTag(
  matches: DisruptionMatch[],
): (Appearance & { label: string }) | null {
  if (matches.length === 0) {
    return null;
  }
  const [{ disruption, section }] = matches;
  const label = i18n.t(`disruptions.tag.${disruption.type}`, {
    section: formatSectionEnds(section),
  });
  const otherCount = matches.length - 1;
  return {
    ...APPEARANCES[disruption.type === 'works' ? 'currentWorks' : 'disruption'],
    label:
      otherCount > 0
        ? i18n.t('disruptions.tag.more', { label, otherCount })
        : label,
  };
}
