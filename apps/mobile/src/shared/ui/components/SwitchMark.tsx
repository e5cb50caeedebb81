import { Switch, View } from 'react-native';

import { palette } from '../theme';

/** Only the picture of a switch: its row takes the press and carries the role. */
export function SwitchMark({ on }: { on: boolean }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        trackColor={{ true: palette.navy, false: palette['line-strong'] }}
        thumbColor={palette.white}
      />
    </View>
  );
}
