const path = require('path');

const { colors, radii, sizes } = require('./constants/tokens.json');

function convertToPixels(values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

module.exports = {
  content: ['components/**/*.{ts,tsx}', 'adapters/**/*.tsx', 'dev/standIns/**/*.tsx'].map((pattern) =>
    path.join(__dirname, pattern),
  ),
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: convertToPixels(radii), spacing: convertToPixels(sizes) },
  },
};
