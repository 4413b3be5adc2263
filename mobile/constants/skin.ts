export const skinTypeLabels = {
  dry: 'Dry',
  oily: 'Oily',
  combination: 'Combination',
  normal: 'Normal',
  sensitive: 'Sensitive',
} as const;

export const concernLabels = {
  breakouts: 'Breakouts',
  congestion: 'Congestion',
  redness: 'Redness',
  dryness: 'Dryness',
  dehydration: 'Dehydration',
  oiliness: 'Oiliness',
  dullness: 'Dullness',
  dark_spots: 'Dark spots',
  uneven_texture: 'Uneven texture',
  fine_lines: 'Fine lines',
  loss_of_firmness: 'Loss of firmness',
  sensitivity: 'Sensitivity',
} as const;

export const contraindicationLabels = {
  pregnant_or_nursing: 'Pregnant or nursing',
  recent_isotretinoin: 'Recent isotretinoin',
  prescription_retinoid: 'Prescription retinoid',
  recent_procedure: 'Recent peel, laser or wax',
  aspirin_allergy: 'Aspirin allergy',
} as const;

export type SkinType = keyof typeof skinTypeLabels;
export type Concern = keyof typeof concernLabels;
export type Contraindication = keyof typeof contraindicationLabels;
