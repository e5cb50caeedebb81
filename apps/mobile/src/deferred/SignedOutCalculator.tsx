import { EmiScreen } from '@/features/calculator/EmiScreen';

export function SignedOutCalculator() {
  return <EmiScreen leave="back" />;
}
