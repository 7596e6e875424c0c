export type SeededRandom = ReturnType<typeof createSeededRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: repeatable, and for sample data only. */
export function createSeededRandom(seed: number): Readonly<{
  nextFraction(): number;
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}> {
  let state = (((seed % (MODULUS - 1)) + 1) * MULTIPLIER) % MODULUS;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  }

  return {
    nextFraction,
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInteger(0, items.length - 1)] as Item,
  };
}
