import { type ComponentType, createElement } from 'react';

import * as parts from './parts';

export type Parts = typeof parts;
export type PartName = Exclude<keyof Parts, 'wire'>;

// A phone has it all in one bundle, and runs each module at its first use.
export const loadWire = async () => parts.wire;

export const deferredScreen = (name: PartName): ComponentType =>
  function Deferred() {
    return createElement(parts[name]);
  };

/** For what works behind the screens, and so needs no spinner in its place. */
export const deferredWorker = deferredScreen;
