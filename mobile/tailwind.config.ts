import path from 'node:path';
import type { Config } from 'tailwindcss';

import { lightColors, toCssName } from './constants/theme';

const colorVariables = Object.fromEntries(
  Object.keys(lightColors)
    .map(toCssName)
    .map((name) => [name, `var(--color-${name})`]),
);

const config: Config = {
  // Absolute, because the dev entry point loads this file from its own directory.
  content: [
    path.join(__dirname, 'App.tsx'),
    path.join(__dirname, '{components,features,navigation}/**/*.{ts,tsx}'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { preflight: false },
  theme: {
    colors: { transparent: 'transparent', ...colorVariables },
    // `font-medium` and `font-semibold` select a family instead of a weight.
    fontWeight: {},
    extend: {
      fontFamily: {
        regular: ['Poppins-Regular'],
        italic: ['Poppins-Italic'],
        medium: ['Poppins-Medium'],
        semibold: ['Poppins-SemiBold'],
      },
      borderRadius: { field: '14px', card: '20px', sheet: '24px' },
      spacing: { gutter: '20px', control: '52px' },
    },
  },
};

export default config;
