import { deferredScreen } from '@/deferred/load';

export default deferredScreen('PayScreen');
