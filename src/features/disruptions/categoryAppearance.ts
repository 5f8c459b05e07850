import type { LucideIcon } from 'lucide-react-native';
import Construction from 'lucide-react-native/icons/construction';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DisruptionCategory } from '../../domain/disruptions/disruptionList';
import type { Severity } from '../../theme';

export const CATEGORY_APPEARANCE: Record<
  DisruptionCategory,
  { icon: LucideIcon; severity: Severity }
> = {
  disruption: { icon: TriangleAlert, severity: 'danger' },
  announcement: { icon: Megaphone, severity: 'primary' },
  currentWorks: { icon: Construction, severity: 'warning' },
  plannedWorks: { icon: Construction, severity: 'warning' },
};
