import type { CheckCategory, CheckResult } from '@vigie/domain';
import Armchair from 'lucide-react-native/icons/armchair';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cog from 'lucide-react-native/icons/cog';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Minus from 'lucide-react-native/icons/minus';
import Power from 'lucide-react-native/icons/power';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { Icon } from './theme';

/** The pictures that mean the same thing on every screen. */
export const GLYPHS: Record<CheckCategory | CheckResult, Icon> = {
  admin: FileText,
  body: Car,
  tyres: CircleDot,
  lights: Lightbulb,
  engine: Cog,
  systems: Gauge,
  interior: Armchair,
  static_test: Power,
  road_test: Route,
  ok: Check,
  warning: TriangleAlert,
  defect: X,
  not_checked: Minus,
};
