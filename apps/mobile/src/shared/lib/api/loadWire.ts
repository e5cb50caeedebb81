import type { ZodType } from 'zod';

export type Wire = typeof import('./wire');
export type Contract = Wire['contract'];

/**
 * A reply's schema. Code in the web build's first download gives a function that picks it from the contract,
 * as importing it would bring zod along.
 */
export type Shape<Reply> = ZodType<Reply> | ((contract: Contract) => ZodType<Reply>);

export const schemaOf = <Reply>(shape: Shape<Reply>, { contract }: Wire): ZodType<Reply> =>
  typeof shape === 'function' ? shape(contract) : shape;

/** axios and the contract, which a browser downloads after the first screen. `startApp` says where from. */
export let loadWire: () => Promise<Wire>;

export function loadWireWith(load: typeof loadWire): void {
  loadWire = load;
}
