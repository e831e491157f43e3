import type { Mix, MixLayer } from '@/types/mix';

import type { Database } from './database';
import { buildSelect, upsertRows, type Table } from './table';

type MixRow = Omit<Mix, 'order' | 'isDriftOn' | 'layers'> & {
  sortOrder: number;
  isDriftOn: number;
};
type LayerRow = MixLayer & { mixId: string; sortOrder: number };

const MIXES: Table<MixRow> = {
  name: 'mixes',
  keyColumns: ['id'],
  columns: ['id', 'name', 'sortOrder', 'masterVolume', 'timerMin', 'isDriftOn', 'createdAt'],
};

const MIX_LAYERS: Table<LayerRow> = {
  name: 'mixLayers',
  keyColumns: ['mixId', 'trackId'],
  columns: ['mixId', 'trackId', 'volume', 'sortOrder'],
};

export interface MixRepository {
  list(): Promise<Mix[]>;
  /** Inserts or updates the mixes and replaces their layers, in one transaction. */
  save(mixes: Mix[]): Promise<void>;
  delete(id: string): Promise<void>;
}

function encodeMix({ order, isDriftOn, layers, ...fields }: Mix): MixRow {
  return { ...fields, sortOrder: order, isDriftOn: Number(isDriftOn) };
}

function encodeLayers({ id, layers }: Mix): LayerRow[] {
  return layers.map((layer, sortOrder) => ({ ...layer, mixId: id, sortOrder }));
}

export function createMixRepository(database: Database): MixRepository {
  return {
    async list() {
      const mixRows = await database.query<MixRow>(`${buildSelect(MIXES)} ORDER BY sortOrder`);
      const layerRows = await database.query<LayerRow>(
        `${buildSelect(MIX_LAYERS)} ORDER BY sortOrder`,
      );
      return mixRows.map(({ sortOrder, isDriftOn, ...fields }) => ({
        ...fields,
        order: sortOrder,
        isDriftOn: Boolean(isDriftOn),
        layers: layerRows
          .filter(({ mixId }) => mixId === fields.id)
          .map(({ trackId, volume }) => ({ trackId, volume })),
      }));
    },
    save: (mixes) =>
      database.runTransaction(async (transaction) => {
        await upsertRows(transaction, MIXES, mixes.map(encodeMix));
        await transaction.query(
          'DELETE FROM mixLayers WHERE mixId IN (SELECT value FROM json_each(?))',
          [JSON.stringify(mixes.map(({ id }) => id))],
        );
        await upsertRows(transaction, MIX_LAYERS, mixes.flatMap(encodeLayers));
      }),
    async delete(id) {
      await database.query('DELETE FROM mixes WHERE id = ?', [id]);
    },
  };
}
