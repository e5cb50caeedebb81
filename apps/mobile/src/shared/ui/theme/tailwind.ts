import { columnWidth, corners, palette, typeface, typeScale } from './index';

const mapValues = <From, To>(source: Record<string, From>, convert: (value: From) => To) =>
  Object.fromEntries(Object.entries(source).map(([name, value]) => [name, convert(value)]));

const px = (dp: number) => `${dp}px`;
const rem = (dp: number) => `${dp / 16}rem`;

// Phones apply the ceiling through the Text component's maxFontSizeMultiplier.
const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
const textLength = (dp: number, growth: number) => (isWeb ? `min(${rem(dp)}, ${px(dp * growth)})` : px(dp));

const spacingSteps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 44, 48, 52,
  56, 60, 64, 72, 80, 96,
];

/** Text is in rem and space in px, so that a browser's text size acts as a phone's does: on text alone. */
export const tailwindTheme = {
  colors: palette,
  fontFamily: mapValues(typeface, (family) => [family, 'system-ui', 'sans-serif']),
  fontSize: mapValues(typeScale, ({ size, line, largest }) => [
    textLength(size, largest / size),
    textLength(line, largest / size),
  ]),
  spacing: { px: px(1), ...Object.fromEntries(spacingSteps.map((step) => [step, px(step * 4)])) },
  extend: {
    borderRadius: mapValues(corners, px),
    maxWidth: { column: px(columnWidth) },
  },
};
