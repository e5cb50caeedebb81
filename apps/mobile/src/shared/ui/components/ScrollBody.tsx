import type { ComponentProps } from 'react';

import { ScrollView } from './scrollers';
import { type BodyLayout, useBodyProps } from './useBodyProps';

export function ScrollBody({ gap, ...rest }: BodyLayout & ComponentProps<typeof ScrollView>) {
  return <ScrollView {...useBodyProps({ gap })} {...rest} />;
}
