const { tailwindTheme } = require('./src/shared/ui/theme/tailwind');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The app is light only; nothing sets the class.
  darkMode: 'class',
  theme: tailwindTheme,
  // Otherwise some fifty variables are set on every element, for the browser to work out each time.
  experimental: { optimizeUniversalDefaults: true },
};
