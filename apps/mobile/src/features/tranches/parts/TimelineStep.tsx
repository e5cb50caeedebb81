import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/ui/components/Card';
import { Icon } from '@/shared/ui/components/Icon';
import { palette, type PaletteColour, stateColours } from '@/shared/ui/theme';

import type { ShownStatus } from '../display';
import { statusLook } from './TrancheStatusChip';

interface TimelineStepProps {
  status: ShownStatus;
  when: 'past' | 'current' | 'ahead';
  last: boolean;
  children: ReactNode;
}

/** One stop on the rail: a grey ring behind us, a coloured ring and a card where we are, a dashed ring ahead. */
export function TimelineStep({ status, when, last, children }: TimelineStepProps) {
  const { icon, tone } = statusLook(status);
  const accent: PaletteColour = tone === 'info' ? 'teal' : stateColours[tone].strong;
  const current = when === 'current';

  return (
    <View role="listitem" aria-current={current ? 'step' : undefined} className="flex-row gap-3">
      <View aria-hidden className="w-9 items-center">
        {current ? (
          <View
            className="h-9 w-9 items-center justify-center rounded-full border-[3px] bg-white"
            style={{ borderColor: palette[accent] }}
          >
            <Icon icon={icon} size={16} tone={accent} />
          </View>
        ) : (
          <View
            className={`h-7 w-7 items-center justify-center rounded-full border-2 border-line-strong ${when === 'ahead' ? 'border-dashed opacity-60' : 'bg-white'}`}
          >
            {when === 'past' && <Icon icon={icon} size={14} tone="muted" />}
          </View>
        )}
        {!last && (
          // iOS dashes a border only when it goes all the way round.
          <View
            className={`w-0.5 flex-1 border border-line-strong ${when === 'past' ? '' : 'border-dashed opacity-40'}`}
          />
        )}
      </View>
      <View className={`flex-1 ${last ? '' : 'pb-4'}`}>
        {current ? (
          <Card className="gap-3" style={{ borderTopWidth: 4, borderTopColor: palette[accent] }}>
            {children}
          </Card>
        ) : (
          <View className="gap-2 pt-0.5">{children}</View>
        )}
      </View>
    </View>
  );
}
