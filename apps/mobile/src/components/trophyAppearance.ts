import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock3 from 'lucide-react-native/icons/clock-3';
import Clover from 'lucide-react-native/icons/clover';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Dice1 from 'lucide-react-native/icons/dice-1';
import Dice6 from 'lucide-react-native/icons/dice-6';
import Dices from 'lucide-react-native/icons/dices';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Hand from 'lucide-react-native/icons/hand';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Layers from 'lucide-react-native/icons/layers';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shapes from 'lucide-react-native/icons/shapes';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Timer from 'lucide-react-native/icons/timer';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';

import type { TrophyId } from '@/domain/progress/trophies';

import type { Appearance } from './appearance';

export const TROPHY_APPEARANCE: Record<TrophyId, Appearance> = {
  firstWorkout: { icon: Dice1, tone: 'terracotta' },
  firstSix: { icon: Clover, tone: 'sage' },
  reps100: { icon: Tally5, tone: 'rose' },
  allCategories: { icon: Shapes, tone: 'ochre' },
  firstSet: { icon: Layers, tone: 'terracotta' },
  workout5Minutes: { icon: Hand, tone: 'sage' },
  week3Days: { icon: CalendarCheck, tone: 'rose' },
  endless10: { icon: RefreshCw, tone: 'ochre' },
  workouts10: { icon: Coffee, tone: 'terracotta' },
  exercises25: { icon: Compass, tone: 'sage' },
  allRolls: { icon: Dices, tone: 'rose' },
  comeback: { icon: HandHeart, tone: 'sage' },
  reps1000: { icon: Mountain, tone: 'rose' },
  timed30Minutes: { icon: Hourglass, tone: 'ochre' },
  week60Minutes: { icon: Timer, tone: 'terracotta' },
  workout15Minutes: { icon: Clock3, tone: 'sage' },
  workout200Reps: { icon: Sun, tone: 'terracotta' },
  sets20: { icon: ListChecks, tone: 'ochre' },
  fullBodyCore1000: { icon: BicepsFlexed, tone: 'terracotta' },
  legsGlutes1000: { icon: Footprints, tone: 'ochre' },
  cardioHiit1000: { icon: HeartPulse, tone: 'rose' },
  mobilityYoga1000: { icon: Leaf, tone: 'sage' },
  exercises50: { icon: Gem, tone: 'rose' },
  level10: { icon: Star, tone: 'ochre' },
  sixes100: { icon: Dice6, tone: 'terracotta' },
  endless50: { icon: InfinityIcon, tone: 'sage' },
  workouts100: { icon: Medal, tone: 'rose' },
  minutes1000: { icon: TreeDeciduous, tone: 'sage' },
  reps10000: { icon: MountainSnow, tone: 'terracotta' },
  level20: { icon: Crown, tone: 'ochre' },
};
