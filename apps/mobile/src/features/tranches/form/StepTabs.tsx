import { useTranslation } from 'react-i18next';
import { type StoreApi, useStore } from 'zustand';

import { TabStrip } from '@/shared/ui/components/TabStrip';

import { type Step, STEPS } from './useSteps';

interface StepTabsProps {
  current: StoreApi<Step>;
  onChoose: (step: Step) => void;
}

export function StepTabs({ current, onChoose }: StepTabsProps) {
  const { t } = useTranslation('request');
  const tabs = STEPS.map((step) => ({ value: step, label: t(`steps.${step}`) }));
  return <TabStrip label={t('steps.label')} tabs={tabs} value={useStore(current)} onChange={onChoose} />;
}
