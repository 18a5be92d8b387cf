const palette = require('./constants/palette.json');

const channels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');
const variables = (colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, channels(hex)]));

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(
          Object.keys(palette.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
        ),
        // Tailwind's reset colours placeholders with this shade, which is too faint to read.
        gray: { 400: 'rgb(var(--ink-soft))' },
      },
      fontFamily: {
        regular: ['Inter_400Regular'],
        mid: ['Inter_500Medium'],
        strong: ['Inter_600SemiBold'],
        heavy: ['Inter_700Bold'],
      },
      maxWidth: { page: '760px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(palette.light), '.dark:root': variables(palette.dark) }),
  ],
};
