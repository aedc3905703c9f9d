import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';
import type { AppState } from '@/stores/appStore';

import { useAppContext } from './useAppContext';

export function useAppStore<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppContext().store, selectValue);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppStore(state => state.settings[key]);
}
