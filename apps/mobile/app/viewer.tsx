import { deferredScreen } from '@/deferred/load';

export default deferredScreen('ViewerScreen');
