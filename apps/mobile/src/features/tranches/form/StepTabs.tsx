import { startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoreApi } from 'zustand';

import { TabStrip } from '@/shared/ui/components/TabStrip';

import { type Step, STEPS } from './useSteps';

interface StepTabsProps {
  current: StoreApi<Step>;
  onChoose: (step: Step) => void;
}

export function StepTabs({ current, onChoose }: StepTabsProps) {
  const { t } = useTranslation('request');
  const [shown, setShown] = useState(current.getState);
  // A key press can scroll its field into view. Drawing the tabs in the same task would make it a long one.
  useEffect(() => current.subscribe((step) => startTransition(() => setShown(step))), [current]);
  const tabs = STEPS.map((step) => ({ value: step, label: t(`steps.${step}`) }));
  return <TabStrip label={t('steps.label')} tabs={tabs} value={shown} onChange={onChoose} />;
}
