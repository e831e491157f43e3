import pLimit from 'p-limit';

import type { MixRepository } from '@/database/mixRepository';
import { isMixReadOnly } from '@/domain/entitlement/limits';
import { findMixNameProblem, normalizeMixName } from '@/domain/mixes/mixName';
import type { LimitsStore } from '@/stores/limitsStore';
import { createMixStore, type MixStore } from '@/stores/mixStore';
import type { Mix, MixSettings, PlayableMix } from '@/types/mix';
import type { PlatformServices } from '@/types/platform';

import { listStarterMixes } from './starterMixes';

interface Dependencies extends Pick<PlatformServices, 'clock' | 'createUuid'> {
  mixRepository: MixRepository;
  limitsStore: LimitsStore;
}

/** The saved mixes. A method returns null, and changes nothing, when it needs premium. */
export interface MixService {
  store: MixStore;
  /** Also finds a starter mix. */
  findMix(id: string): PlayableMix | undefined;
  canCreateMix(): boolean;
  createMix(name: string, settings: MixSettings): Promise<Mix | null>;
  updateMix(id: string, changes: MixSettings | { name: string }): Promise<Mix | null>;
  moveMix(fromIndex: number, toIndex: number): Promise<Mix | null>;
  deleteMix(id: string): Promise<void>;
}

function parseName(text: string): string {
  const problem = findMixNameProblem(text);
  if (problem) throw new Error(`Mix name "${text}" is invalid: ${problem}.`);
  return normalizeMixName(text);
}

export async function createMixService(dependencies: Dependencies): Promise<MixService> {
  const { clock, createUuid, mixRepository, limitsStore } = dependencies;
  const store = createMixStore(await mixRepository.list());
  const enqueue = pLimit(1);
  const getMixes = (): Mix[] => store.getState().mixes;
  const canCreateMix = (): boolean =>
    getMixes().length < limitsStore.getState().limits.maxSavedMixCount;
  const isReadOnly = (index: number): boolean =>
    isMixReadOnly(getMixes()[index], index, limitsStore.getState().limits);

  async function createMix(name: string, settings: MixSettings): Promise<Mix | null> {
    if (!canCreateMix()) return null;
    const order = (getMixes().at(-1)?.order ?? -1) + 1;
    const mix = {
      ...settings,
      id: createUuid(),
      name: parseName(name),
      order,
      createdAt: clock.getTime(),
    };
    await mixRepository.save([mix]);
    store.setState({ mixes: [...getMixes(), mix] });
    return mix;
  }

  async function updateMix(id: string, changes: Partial<Mix>): Promise<Mix | null> {
    const index = getMixes().findIndex((mix) => mix.id === id);
    if (index === -1) throw new Error(`Mix "${id}" does not exist.`);
    if (isReadOnly(index)) return null;
    const changedMix = { ...getMixes()[index], ...changes };
    const updatedMix = { ...changedMix, name: parseName(changedMix.name) };
    await mixRepository.save([updatedMix]);
    store.setState({ mixes: getMixes().map((mix) => (mix.id === id ? updatedMix : mix)) });
    return updatedMix;
  }

  async function moveMix(fromIndex: number, toIndex: number): Promise<Mix | null> {
    if (isReadOnly(fromIndex) || isReadOnly(toIndex)) return null;
    const previousMixes = getMixes();
    const reorderedMixes = previousMixes.filter((_, index) => index !== fromIndex);
    reorderedMixes.splice(toIndex, 0, previousMixes[fromIndex]);
    const mixes = reorderedMixes.map((mix, order) => ({ ...mix, order }));
    // The store changes first, so that a dropped row does not jump back while it is saved.
    store.setState({ mixes });
    try {
      await mixRepository.save(mixes);
    } catch (error) {
      store.setState({ mixes: previousMixes });
      throw error;
    }
    return mixes[toIndex];
  }

  async function deleteMix(id: string): Promise<void> {
    await mixRepository.delete(id);
    store.setState({ mixes: getMixes().filter((mix) => mix.id !== id) });
  }

  return {
    store,
    canCreateMix,
    findMix: (id) => [...getMixes(), ...listStarterMixes()].find((mix) => mix.id === id),
    createMix: (name, settings) => enqueue(createMix, name, settings),
    updateMix: (id, changes) => enqueue(updateMix, id, changes),
    moveMix: (fromIndex, toIndex) => enqueue(moveMix, fromIndex, toIndex),
    deleteMix: (id) => enqueue(deleteMix, id),
  };
}
