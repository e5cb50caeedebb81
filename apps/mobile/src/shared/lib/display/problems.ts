import type { Problem } from '@edloan/domain';

import { i18n } from '../i18n';

/** A broken rule of a request, in the reader's language. */
export const problemText = ({ code, values }: Problem): string =>
  i18n.t(`tranches:problems.${code}`, { replace: values });
