import { View } from 'react-native';

import type { Choice } from './Choices';
import { Selectable } from './Selectable';
import { Text } from './Text';

interface TabStripProps<Value extends string> {
  /** Spoken, not drawn. */
  label: string;
  tabs: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({ label, tabs, value, onChange }: TabStripProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="mb-2 flex-row flex-wrap border-b border-line">
      {tabs.map((tab) => {
        const current = tab.value === value;
        return (
          <Selectable
            key={tab.value}
            role="tab"
            selected={current}
            onPress={() => onChange(tab.value)}
            className={`min-h-12 grow items-center justify-center border-b-[3px] px-0.5 pt-[3px] active:bg-tint ${current ? 'border-navy' : 'border-transparent'}`}
            // Equal shares, until large text makes them wrap.
            style={{ minWidth: `${Math.floor(99 / tabs.length)}%` }}
          >
            <Text variant="label" tone={current ? 'navy' : 'muted'}>
              {tab.label}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}
