import type { ApiSchemas } from '@/lib/api';

export type Gland = ApiSchemas['Gland'];

interface GlandDetails {
  name: string;
  description: string;
  /** Where the label's line ends, in the coordinates of the map's drawing. */
  x: number;
  y: number;
  labelSide: 'left' | 'right';
  /** The gland's outline, as SVG path data. */
  shape: string;
}

export const glands: Record<Gland, GlandDetails> = {
  pineal: {
    name: 'Pineal',
    description: 'Releases melatonin after dark, which helps set the body’s daily rhythm.',
    x: 152,
    y: 32,
    labelSide: 'left',
    shape: 'M147 32a5 4 0 1 0 10 0 5 4 0 1 0-10 0',
  },
  pituitary: {
    name: 'Pituitary',
    description: 'Sends the signals that direct the thyroid, adrenals, ovaries and testes.',
    x: 163,
    y: 50,
    labelSide: 'right',
    shape: 'M161 40h4v5a6 5.5 0 1 1-4 0z',
  },
  thyroid: {
    name: 'Thyroid',
    description: 'Sets the pace of metabolism, including how fast skin and hair renew.',
    x: 152,
    y: 95,
    labelSide: 'left',
    shape: 'M160 95c-3-1-4-9-8-9s-4 17 1 17c3 0 4-3 7-3s4 3 7 3c5 0 5-17 1-17s-5 8-8 9z',
  },
  skin: {
    name: 'Skin',
    description: 'Responds to hormones, converts them, and makes vitamin D in sunlight.',
    x: 212,
    y: 134,
    labelSide: 'right',
    shape: 'M192 107c18 4 26 14 29 32l3 22-8 1-3-22c-2-14-8-22-23-25z',
  },
  adrenal: {
    name: 'Adrenals',
    description: 'Release cortisol under stress, and androgens that reach the oil glands.',
    x: 141,
    y: 186,
    labelSide: 'left',
    shape:
      'M132 193c1-8 6-14 12-15 4 4 6 9 6 14-6-3-12-3-18 1zM188 193c-1-8-6-14-12-15-4 4-6 9-6 14 6-3 12-3 18 1z',
  },
  pancreas: {
    name: 'Pancreas',
    description: 'Makes insulin, which manages blood sugar and also acts as a growth signal.',
    x: 182,
    y: 203,
    labelSide: 'right',
    shape: 'M143 215c0-9 10-10 18-10s14-6 24-6c4 0 4 5 0 7-8 4-14 9-26 9-4 0-4 8-10 8-4 0-6-4-6-8z',
  },
  ovaries: {
    name: 'Ovaries',
    description:
      'Make estrogen and progesterone, which shift with the cycle, pregnancy and menopause.',
    x: 139,
    y: 268,
    labelSide: 'left',
    shape: 'M131 268a8 6 0 1 0 16 0 8 6 0 1 0-16 0M173 268a8 6 0 1 0 16 0 8 6 0 1 0-16 0',
  },
  testes: {
    name: 'Testes',
    description: 'Make testosterone, which enlarges oil glands and coarsens facial hair.',
    x: 166,
    y: 300,
    labelSide: 'right',
    shape: 'M149 300a5 6 0 1 0 10 0 5 6 0 1 0-10 0M161 300a5 6 0 1 0 10 0 5 6 0 1 0-10 0',
  },
};
