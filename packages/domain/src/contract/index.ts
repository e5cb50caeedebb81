export * from './alerts';
export * from './auth';
export * from './documents';
export * from './fields';
export * from './fx';
export * from './loans';
export * from './tranches';
