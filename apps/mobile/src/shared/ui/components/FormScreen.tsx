import { type ComponentProps, type ComponentRef, type Ref, useContext } from 'react';
import type { ScrollViewProps } from 'react-native';

import { KeyboardAwareScrollView } from './keyboard';
import { Screen, type ScreenProps } from './Screen';
import { ScreenFrameContext } from './screenFrame';
import { useBodyProps } from './useBodyProps';

export type FormScroller = ComponentRef<typeof KeyboardAwareScrollView>;

/** Keeps the hint or error under the focused field in view too. */
const roomBelowField = 56;

function FormBody(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const { actionBarHeight } = useContext(ScreenFrameContext);
  return (
    <KeyboardAwareScrollView
      {...useBodyProps()}
      bottomOffset={actionBarHeight + roomBelowField}
      scrollEventThrottle={16}
      {...props}
    />
  );
}

interface FormScreenProps extends Omit<ScreenProps, 'refresh'> {
  scrollRef?: Ref<FormScroller>;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A Screen with its own scrolling body, which keeps the focused field above the keyboard and the actions. */
export function FormScreen({ scrollRef, onScroll, children, ...screen }: FormScreenProps) {
  return (
    <Screen {...screen}>
      <FormBody ref={scrollRef} onScroll={onScroll}>
        {children}
      </FormBody>
    </Screen>
  );
}
