import { normalizeSearchText } from './text';

export const REFERRAL_MESSAGE = 'Consider referral to a medical professional.';

/**
 * Regular expression sources, matched as whole words with an optional plural ending. Words for
 * appearance, such as "freckles" or "blackheads", are deliberately absent.
 */
// prettier-ignore
const DISEASE_PATTERNS = [
  // Medical endings: dermatitis, keratosis, psoriasis, melanoma.
  '[a-z]{3,}itis', '(?!diagnosis|prognosis)[a-z]{4,}osis', '[a-z]{3,}iasis',
  '[a-z]*(melan|carcin|angi|syring|sarc|lymph|papill|granul|acanth|fibr|lip|xanth)oma(ta|tous)?',
  // Follicles and inflammation.
  '(anti)?acne(ic|iform|genic)?', 'rosacea', 'eczema(tous)?', 'psoriatic', 'atopic',
  'seborrho?e(a|ic)', 'lichen planus', 'lupus', 'dandruff', 'mili(a|um|aria)', 'cyst(ic)?',
  // Infections and infestations.
  'impetigo', 'boil', '(fur|carb)uncle', 'abscess', 'erysipelas', 'pink ?eye', 'stye', 'hordeolum',
  '(cold|school) sore', 'fever blister', 'herpe(s|tic)', 'shingles', 'wart', 'verrucae?',
  'molluscum', 'ringworm', 'tinea', 'athlete ?s foot', 'perleche', 'scabies', 'lice', 'infestation',
  // Pigment.
  'melasma', 'chloasma', 'mask of pregnancy', 'vitilig(o|inous)', 'lentig(o|ines)',
  'post ?inflammatory (hyperpigmentation|erythema)', '(macular|solar) erythema',
  // Reactions.
  'hives', 'urticarial?', 'angio ?o?edema', 'sunburn(ed|t)?', 'contact allergy', 'drug eruption',
  '(photosensitivity|phototoxic) reaction', '(heat|hot tub|drug|butterfly|christmas tree) rash',
  'prickly heat',
  // Growths.
  '(pre)?cancer(ous)?', 'malignan(t|cy|cies)', 'tumou?r', 'keloid(al)?', 'na?ev(us|i)',
  'atypical mole', 'acrochordon', 'hyperplasia', 'farmer ?s lip',
  // Vessels and internal signs.
  'telangiectasia', 'purpura', 'petechiae?', 'varicos(e|ity|ities)', 'hirsutism', 'xanthelasma',
  'diabet(es|ic)', '(hypo|hyper)thyroidism', 'polycystic',
  // Irregular plurals and abbreviations.
  '(kerat|dermat)oses', 'bcc', 'scc', 'dpn', 'kp', 'pih', 'pcos',
];

const DISEASE_PATTERN = new RegExp(`\\b(${DISEASE_PATTERNS.join('|')})(e?s)?\\b`);

/** Returns `text`, or the referral message in place of all of it when it names a disease. */
export function redactDiseaseNames(text: string): string {
  const words = normalizeSearchText(text).replace(/[^a-z]+/g, ' ');
  return DISEASE_PATTERN.test(words) ? REFERRAL_MESSAGE : text;
}
