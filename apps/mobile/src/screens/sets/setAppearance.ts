import type { SetIconName } from '@pipstep/catalog';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bird from 'lucide-react-native/icons/bird';
import Coffee from 'lucide-react-native/icons/coffee';
import Crown from 'lucide-react-native/icons/crown';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Laptop from 'lucide-react-native/icons/laptop';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Rocket from 'lucide-react-native/icons/rocket';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Tv from 'lucide-react-native/icons/tv';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Zap from 'lucide-react-native/icons/zap';

import { type Appearance, MODE_APPEARANCE } from '@/components/appearance';
import type { WorkoutSet } from '@/domain/sets/workoutSet';

const APPEARANCE_BY_ICON_NAME: Record<SetIconName, Appearance> = {
  'biceps-flexed': { icon: BicepsFlexed, tone: 'terracotta' },
  bird: { icon: Bird, tone: 'rose' },
  coffee: { icon: Coffee, tone: 'ochre' },
  crown: { icon: Crown, tone: 'ochre' },
  feather: { icon: Feather, tone: 'rose' },
  flame: { icon: Flame, tone: 'terracotta' },
  'flower-2': { icon: Flower2, tone: 'sage' },
  footprints: { icon: Footprints, tone: 'ochre' },
  'heart-pulse': { icon: HeartPulse, tone: 'rose' },
  laptop: { icon: Laptop, tone: 'sage' },
  leaf: { icon: Leaf, tone: 'sage' },
  moon: { icon: Moon, tone: 'sage' },
  mountain: { icon: Mountain, tone: 'ochre' },
  music: { icon: Music, tone: 'rose' },
  'paw-print': { icon: PawPrint, tone: 'sage' },
  'person-standing': { icon: PersonStanding, tone: 'sage' },
  rocket: { icon: Rocket, tone: 'terracotta' },
  scale: { icon: Scale, tone: 'ochre' },
  sprout: { icon: Sprout, tone: 'sage' },
  sunrise: { icon: Sunrise, tone: 'ochre' },
  swords: { icon: Swords, tone: 'ochre' },
  target: { icon: Target, tone: 'terracotta' },
  tv: { icon: Tv, tone: 'terracotta' },
  'washing-machine': { icon: WashingMachine, tone: 'terracotta' },
  zap: { icon: Zap, tone: 'rose' },
};

export function getSetAppearance(set: WorkoutSet): Appearance {
  return set.origin === 'user' ? MODE_APPEARANCE.set : APPEARANCE_BY_ICON_NAME[set.icon];
}
