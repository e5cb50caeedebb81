export { useOnline } from './connection';
export { onSessionEnd, signOut, useDraftCount, useSession } from './useSession';
