import type { ReactElement } from 'react';

import type { UnlockedArchetype } from '@/domain/progress/archetype';

import { ARCHETYPE_APPEARANCE } from './appearance';
import { Emblem, type EmblemShape } from './Emblem';

const SHAPES: Record<UnlockedArchetype, EmblemShape> = {
  powerhouse: 'hexagon',
  anchor: 'shield',
  engine: 'star',
  flowMover: 'flower',
};

type ArchetypeBadgeProps = {
  archetype: UnlockedArchetype;
  size: number;
};

export function ArchetypeBadge({ archetype, size }: ArchetypeBadgeProps): ReactElement {
  return <Emblem {...ARCHETYPE_APPEARANCE[archetype]} shape={SHAPES[archetype]} size={size} />;
}
