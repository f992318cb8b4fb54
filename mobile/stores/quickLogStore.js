import { createStore } from 'zustand';

/** Hands a just-started attack to Quick Log. It is not persisted: a restart leads to Home. */
export const quickLogStore = createStore(() => ({ startedAttack: null }));
