/** A stock's position in the list that it was opened from. */
export type ListPosition = {
  label: string;
  previousSymbol: string | undefined;
  nextSymbol: string | undefined;
};

/** Returns null unless `symbols` holds `symbol` and at least one other. */
export function findListPosition(symbol: string, symbols: string[] = []): ListPosition | null {
  const index = symbols.indexOf(symbol);
  if (index === -1 || symbols.length === 1) return null;
  return {
    label: `${index + 1} of ${symbols.length}`,
    previousSymbol: symbols[index - 1],
    nextSymbol: symbols[index + 1],
  };
}
