// Changing either algorithm changes the round that every round code produces.

/** Returns the unsigned 32-bit FNV-1a hash of `text`. */
export function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns a Mulberry32 generator seeded by `seedText`. It has the range of Math.random. */
export function createRandom(seedText) {
  let state = hashText(seedText);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** `min` and `max` are inclusive. */
export function pickInteger(random, min, max) {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem(random, items) {
  return items[pickInteger(random, 0, items.length - 1)];
}

/** Returns a Fisher-Yates shuffled copy of `items`. */
export function shuffleItems(random, items) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = pickInteger(random, 0, index);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}
