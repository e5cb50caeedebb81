const { tailwindTheme } = require('./src/shared/ui/theme/tailwind');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The app is light only; nothing sets the class.
  darkMode: 'class',
  theme: tailwindTheme,
};
