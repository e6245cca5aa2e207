import { normalizeText, toComparisonKey } from './text';

export const PRESET_AREAS = [
  'Health',
  'Career',
  'Learning',
  'Finance',
  'Relationships',
  'Hobbies',
  'Mind',
] as const;

const FALLBACK_AREA = 'Other';
const BUILT_IN_AREAS = [...PRESET_AREAS, FALLBACK_AREA] as const;

export type BuiltInArea = (typeof BUILT_IN_AREAS)[number];

export function isBuiltInArea(area: string): area is BuiltInArea {
  return BUILT_IN_AREAS.some((builtInArea) => builtInArea === area);
}

/**
 * Returns a function that maps every spelling of an area to one name: the built-in name, a name in
 * `knownAreas`, or the first spelling that it received. A missing area maps to "Other".
 */
export function createAreaResolver(knownAreas: readonly string[] = []) {
  const namesByKey = new Map(
    [...knownAreas, ...BUILT_IN_AREAS].map((area) => [area.toLowerCase(), area]),
  );
  return (area: string | null): string => {
    const key = toComparisonKey(area ?? '');
    if (area === null || key === '') return FALLBACK_AREA;
    const name = namesByKey.get(key) ?? normalizeText(area);
    namesByKey.set(key, name);
    return name;
  };
}

/** Returns the built-in area whose colour `area` uses. It depends on the name alone. */
export function getAreaColorKey(area: string): BuiltInArea {
  if (isBuiltInArea(area)) return area;
  const hash = Array.from(toComparisonKey(area)).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return PRESET_AREAS[hash % PRESET_AREAS.length] ?? FALLBACK_AREA;
}
