import { CREATE_SLEEP_TABLES } from './001-sleep';

/** Migration n produces database version n. Append to this list; never edit a released entry. */
export const MIGRATIONS = [CREATE_SLEEP_TABLES];
