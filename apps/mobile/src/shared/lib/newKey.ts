import { randomUUID } from 'expo-crypto';

/** A fresh idempotency key or local id. Save a key before the first try of its write. */
export const newKey = (): string => randomUUID();
