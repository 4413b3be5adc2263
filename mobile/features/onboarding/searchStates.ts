import { type StateCode, stateNames } from '@/constants/states';
import { listKeys } from '@/lib/options';
import { normalizeSearchText } from '@/lib/text';

/** Finds states by name or postal code. A state whose code was typed comes first. */
export function searchStates(query: string): StateCode[] {
  const text = normalizeSearchText(query.replaceAll('.', ''));
  const codes = listKeys(stateNames);
  const codeMatches = codes.filter((code) => code.toLowerCase() === text);
  const nameMatches = codes.filter((code) => stateNames[code].toLowerCase().includes(text));
  return [...new Set([...codeMatches, ...nameMatches])];
}
