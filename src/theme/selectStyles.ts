import { clsx } from 'clsx';

/** Maps conditional style names to styles: `selectStyles(styles, 'row', { rowDone: isDone })`. */
export function selectStyles<Styles, Name extends keyof Styles & string>(
  styles: Styles,
  baseName: Name,
  modifiers: { [Modifier in keyof Styles]?: boolean },
): Styles[Name][] {
  // Typed as the base style, because a modifier applies to the same component.
  const names = clsx(baseName, modifiers).split(' ') as Name[];
  return names.map((name) => styles[name]);
}
