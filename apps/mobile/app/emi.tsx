import { EmiScreen } from '@/features/calculator/EmiScreen';

export default function SignedOutCalculator() {
  return <EmiScreen leave="back" />;
}
