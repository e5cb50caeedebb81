export { queryClient, queryKeys, savedKey } from './client';
export { pagedQuery, pathOf } from './definitions';
export * from './hooks';
export { useUnreadCount } from './inbox';
export { refreshServerData, rememberTranche } from './updates';
export { useKeyedWrite, writeFailure } from './useKeyedWrite';
