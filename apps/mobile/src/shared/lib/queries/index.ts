export { queryClient, queryKeys, savedKey } from './client';
export { pagedQuery, pathOf } from './definitions';
export * from './hooks';
export { refreshServerData, rememberTranche, setUnreadCount } from './updates';
export { useKeyedWrite, writeFailure } from './useKeyedWrite';
