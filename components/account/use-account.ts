import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { AccountState } from '@/stores/account-state';

export function useAccount<Value>(selectValue: (state: AccountState) => Value): Value {
  return useStore(useStores().accountStore, selectValue);
}
