import type { Category } from '@pipstep/catalog';
import type { IconComponent, Tone } from '@pipstep/ui';
import Anchor from 'lucide-react-native/icons/anchor';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Dices from 'lucide-react-native/icons/dices';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Layers from 'lucide-react-native/icons/layers';
import Leaf from 'lucide-react-native/icons/leaf';
import Zap from 'lucide-react-native/icons/zap';

import type { UnlockedArchetype } from '@/domain/progress/archetype';
import type { WorkoutMode } from '@/domain/workout/types';

export type Appearance = { icon: IconComponent; tone: Tone };

export const CATEGORY_APPEARANCE: Record<Category, Appearance> = {
  fullBodyCore: { icon: BicepsFlexed, tone: 'terracotta' },
  legsGlutes: { icon: Footprints, tone: 'ochre' },
  cardioHiit: { icon: HeartPulse, tone: 'rose' },
  mobilityYoga: { icon: Leaf, tone: 'sage' },
};

export const ARCHETYPE_APPEARANCE: Record<UnlockedArchetype, Appearance> = {
  powerhouse: { icon: Zap, tone: 'terracotta' },
  anchor: { icon: Anchor, tone: 'ochre' },
  engine: { icon: Flame, tone: 'rose' },
  flowMover: { icon: Leaf, tone: 'sage' },
};

export const MODE_APPEARANCE: Record<WorkoutMode, Appearance> = {
  single: { icon: Dices, tone: 'ochre' },
  endless: { icon: InfinityIcon, tone: 'rose' },
  set: { icon: Layers, tone: 'terracotta' },
};
