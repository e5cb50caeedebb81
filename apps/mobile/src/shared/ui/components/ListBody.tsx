import type { ComponentProps } from 'react';

import { FlatList } from './scrollers';
import { type BodyLayout, useBodyProps } from './useBodyProps';

export function ListBody<Item>({ gap, ...rest }: BodyLayout & ComponentProps<typeof FlatList<Item>>) {
  return <FlatList {...useBodyProps({ gap })} {...rest} />;
}
