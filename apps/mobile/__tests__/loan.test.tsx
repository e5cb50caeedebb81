import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { speakAmounts } from '@/shared/lib/display/speech';
import { axisTicks, tickName } from '@/shared/ui/charts/axis';
import { AreaPlot, StackedPlot } from '@/shared/ui/charts/plots';

import { BORROWER, openAppAs, press, withDemo } from './support';

const demo = withDemo();

const swipe = (translationX) =>
  act(() =>
    fireGestureHandler(getByGestureTestId('tab-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, translationY: 0 },
    ]),
  );

test('a card is spoken as one summary, a swipe reaches the schedule, and it opens at the unpaid row', async () => {
  await openAppAs(demo, BORROWER, '/loans');
  await screen.findByRole('button', { name: /5 thousand rupees due in 5 days/ });
  await press(/^International student loan, loan ending 4821.*Outstanding principal 23 lakh rupees/);
  await screen.findByLabelText('23 lakh rupees drawn of 45 lakh rupees sanctioned');

  swipe(-120);
  await screen.findByRole('tab', { name: 'Schedule', selected: true });

  // Jest lays nothing out, so the schedule's ruler is told its sizes.
  const ruler = await screen.findByTestId('schedule-ruler', { includeHiddenElements: true });
  for (const view of ruler.findAll((node) => node.type === 'View' && node.props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 60 } } });
  }
  const [first] = await screen.findAllByLabelText(/^Instalment \d+,/);
  expect(first).toHaveAccessibleName(/Due\. EMI 5 thousand rupees: interest 22 thousand 42 rupees/);
});

test('How to pay hands the total and the loan number to a UPI app, and says so when the phone has none', async () => {
  // Both platforms reject a link that no installed app takes.
  const open = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app handles upi://'));
  await openAppAs(demo, BORROWER, '/loans');
  await press(/due in 5 days/);
  await press(/in a UPI app/);
  expect(open).toHaveBeenLastCalledWith(
    'upi://pay?pa=edloan.demo@example&pn=EdLoan&am=5000.00&cu=INR&tn=EDU2025004821',
  );
  expect(await screen.findByText(/^No UPI app opened/)).toBeOnTheScreen();
});

test('amounts inside a sentence are spoken in words, and its punctuation is kept', () => {
  expect(speakAmounts('From ₹5,375, to ₹1,00,000.50. Up to ₹1.25 crore.')).toBe(
    'From 5 thousand 375 rupees, to 1 lakh rupees and 50 paise. Up to ₹1.25 crore.',
  );
});

test("a chart's axis is round and reaches its highest amount", () => {
  const names = (rupees) =>
    axisTicks(rupees * 100)
      .map(tickName)
      .join(', ');
  expect(names(26_93_118)).toBe('₹0, ₹10 lakh, ₹20 lakh, ₹30 lakh');
  expect(names(10_00_00_000)).toBe('₹0, ₹2.5 crore, ₹5 crore, ₹7.5 crore, ₹10 crore');
  expect(names(1_50_000)).toBe('₹0, ₹50,000, ₹1 lakh, ₹1.5 lakh');
  expect(names(0)).toBe('₹0, ₹10');
});

test('both plots draw on a phone, to the scale of their frame', () => {
  // The library leaves timers running after it is unmounted.
  jest.useFakeTimers();
  const area = { width: 200, height: 100, top: 400 };
  render(<AreaPlot area={area} values={[400, 200, 0]} />);
  expect(JSON.stringify(screen.toJSON())).toMatch(/M ?0 10 L ?100 60 L ?200 110/);

  render(<StackedPlot area={area} bars={[[{ value: 300, tone: 'sky' }]]} />);
  expect(JSON.stringify(screen.toJSON())).toContain('"height":75');
  jest.useRealTimers();
});
