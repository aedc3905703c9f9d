import type { AppContext } from '@/application/appContext';
import type { RollInputs } from '@/domain/workout/nextTurn';

export function getRollInputs({ services, store }: AppContext): RollInputs {
  const { catalog, settings } = store.getState();
  return {
    now: services.clock.getTime(),
    catalog,
    diceFilter: settings.diceFilter,
    repScale: settings.repScale,
    goalMinutes: settings.goalMinutes,
    getUint32: services.random.getUint32,
    createUuid: services.random.createUuid,
  };
}
