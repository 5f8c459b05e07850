import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BusFront from 'lucide-react-native/icons/bus-front';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Ship from 'lucide-react-native/icons/ship';
import SquareM from 'lucide-react-native/icons/square-m';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { Mode, PlaceSlot } from '../../domain/types';

export const MODE_ICONS: Record<Mode, LucideIcon> = {
  bus: BusFront,
  tram: TramFront,
  metro: SquareM,
  train: TrainFront,
  ferry: Ship,
};

export const PLACE_ICONS: Record<PlaceSlot, LucideIcon> = {
  home: House,
  school: GraduationCap,
  work: Briefcase,
};
