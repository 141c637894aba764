import { type StoreApi, useStore } from 'zustand';

import type { Database } from '../../database/openDatabase';
import { useServices } from './AppServices';

type RepositoryName = Exclude<keyof Database, 'storage'>;
type StoredValue<Name extends RepositoryName> = ReturnType<Database[Name]['store']['getState']>;

/** Returns the records of a repository, and renders again when they change. */
export function useStored<Name extends RepositoryName>(name: Name): StoredValue<Name> {
  return useStore(useServices().database[name].store as StoreApi<StoredValue<Name>>);
}
