import type { Profile } from '@/types/profile';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

const PROFILES: Table<Profile> = {
  name: 'profiles',
  keyColumns: ['id'],
  columns: ['id', 'goalHours', 'targetBedtime', 'targetWake', 'language', 'createdAt'],
};

export interface ProfileRepository {
  find(): Promise<Profile | null>;
  save(profile: Profile): Promise<void>;
}

export function createProfileRepository(database: Database): ProfileRepository {
  return {
    async find() {
      const [profile = null] = await database.query<Profile>(buildSelect(PROFILES));
      return profile;
    },
    save: (profile) => upsertRows(database, PROFILES, [profile]),
  };
}
