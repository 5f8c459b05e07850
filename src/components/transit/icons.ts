import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Ship from 'lucide-react-native/icons/ship';
import SquareM from 'lucide-react-native/icons/square-m';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import type {
  Mode,
  PlaceIdentity,
  PlaceSlot,
  StreetMode,
} from '../../domain/types';

export const MODE_ICONS: Record<Mode, LucideIcon> = {
  bus: BusFront,
  tram: TramFront,
  metro: SquareM,
  train: TrainFront,
  ferry: Ship,
};

export const STREET_MODE_ICONS: Record<StreetMode, LucideIcon> = {
  walk: Footprints,
  bike: Bike,
};

const PLACE_ICONS: Record<PlaceSlot, LucideIcon> = {
  home: House,
  school: GraduationCap,
  work: Briefcase,
};

export function getPlaceIcon(place: PlaceIdentity): LucideIcon {
  return 'name' in place ? Star : PLACE_ICONS[place.slot];
}
