const path = require('node:path');

const {colour} = require('./src/constant/tokens.json');

// In px, because a rem is 14 on the phone and 16 in the browser.
const steps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24,
  28, 32, 40, 48, 56, 64,
];

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element in the browser carries some fifty variables, which slows each restyle.
  experimental: {optimizeUniversalDefaults: true},
  theme: {
    colors: {...colour, transparent: 'transparent'},
    spacing: {
      px: '1px',
      ...Object.fromEntries(steps.map(step => [step, `${step * 4}px`])),
    },
    borderRadius: {
      none: '0px',
      DEFAULT: '4px',
      lg: '8px',
      xl: '12px',
      sheet: '20px',
      full: '9999px',
    },
  },
};
