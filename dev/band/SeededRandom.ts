/** Marsaglia's xorshift32: reproducible, and cheap enough to call per sample without a JIT. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    // The multiplication separates neighbouring seeds; the state must not be 0.
    this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  }

  /** Uniform in (0, 1). */
  getFraction(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 0x100000000;
  }

  getUniform(min: number, max: number): number {
    return min + (max - min) * this.getFraction();
  }

  /** Standard normal, by the Box-Muller transform. */
  getGaussian(): number {
    return (
      Math.sqrt(-2 * Math.log(this.getFraction())) * Math.cos(2 * Math.PI * this.getFraction())
    );
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  /** Returns undefined if `items` is empty. */
  selectItem<Item>(items: ArrayLike<Item>): Item {
    return items[Math.floor(this.getFraction() * items.length)];
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({ item, key: this.getFraction() }))
      .sort((a, b) => a.key - b.key)
      .map(({ item }) => item);
  }
}
