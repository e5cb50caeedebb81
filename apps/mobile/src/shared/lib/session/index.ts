export { onSessionEnd, signOut, useDraftCount, useOnline, useSession } from './useSession';
