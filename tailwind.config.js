const tokens = require('./src/core/ui/tokens.json');

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/*.tsx', './dev/billing/*.tsx'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: tokens.colors,
    extend: {
      fontFamily: tokens.fontFamily,
      fontSize: tokens.fontSize,
      borderRadius: tokens.borderRadius,
      borderWidth: tokens.borderWidth,
    },
  },
};
