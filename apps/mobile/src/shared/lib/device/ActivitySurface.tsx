import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export type ActivitySurfaceProps = PropsWithChildren<{ onActivity: () => void }>;

/** Hears the user anywhere inside it, sheets included, without taking any event from its target. */
export function ActivitySurface({ onActivity, children }: ActivitySurfaceProps) {
  // The keyboard and screen readers send no touches. Their events bubble too, though View's types omit them.
  const touchless = { onChange: onActivity, onClick: onActivity };
  return (
    <View testID="activity-surface" className="flex-1" onTouchStart={onActivity} {...touchless}>
      {children}
    </View>
  );
}
