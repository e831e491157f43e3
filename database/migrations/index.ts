import { CREATE_SLEEP_TABLES } from './001-sleep';
import { CREATE_LIBRARY_TABLES } from './002-library';
import { CREATE_MIX_TABLES } from './003-mixes';
import { CREATE_COACHING_TABLES } from './004-coaching';
import { CREATE_HEALTH_SYNC_TABLES } from './005-health-sync';

/** Migration n produces database version n. Append to this list; never edit a released entry. */
export const MIGRATIONS = [
  CREATE_SLEEP_TABLES,
  CREATE_LIBRARY_TABLES,
  CREATE_MIX_TABLES,
  CREATE_COACHING_TABLES,
  CREATE_HEALTH_SYNC_TABLES,
];
