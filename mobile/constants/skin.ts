import type { ApiSchemas } from '@/lib/api';

export type SkinType = ApiSchemas['SkinType'];
export type Concern = ApiSchemas['Concern'];
export type Contraindication = ApiSchemas['Contraindication'];

export const skinTypeLabels: Readonly<Record<SkinType, string>> = {
  dry: 'Dry',
  oily: 'Oily',
  combination: 'Combination',
  normal: 'Normal',
  sensitive: 'Sensitive',
};

export const concernLabels: Readonly<Record<Concern, string>> = {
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
};

export const contraindicationLabels: Readonly<Record<Contraindication, string>> = {
  pregnant_or_nursing: 'Pregnant or nursing',
  recent_isotretinoin: 'Recent isotretinoin',
  prescription_retinoid: 'Prescription retinoid',
  recent_procedure: 'Recent peel, laser or wax',
  aspirin_allergy: 'Aspirin allergy',
};
