import type * as phone from './privacy';

// A page can neither hide from the system's switcher nor ask for the device's lock.
export const hideFromAppSwitcher: typeof phone.hideFromAppSwitcher = () => () => undefined;
export const hasPhoneLock: typeof phone.hasPhoneLock = async () => false;
export const passesPhoneLock: typeof phone.passesPhoneLock = async () => false;
