import type { saveOrShare as onPhone } from './share';

export const saveOrShare: typeof onPhone = async ({ uri, name }) =>
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
