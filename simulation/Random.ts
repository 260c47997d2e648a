import { createHash } from "node:crypto";

/** A sequence of random values that depends only on its seed. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns 32 bytes. */
  nextBytes(): Buffer {
    const input = `${this.seed}:${this.drawCount++}`;
    return createHash("sha256").update(input).digest();
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + (this.nextBytes().readUInt32BE() % (max - min + 1));
  }

  nextBoolean(percent = 50): boolean {
    return this.nextInteger(1, 100) <= percent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, Math.max(items.length - 1, 0))];
    if (item === undefined) throw new NoCandidateError("items is empty");
    return item;
  }

  pickWeighted<Item>(entries: readonly (readonly [Item, number])[]): Item {
    return this.pickItem(
      entries.flatMap(([item, weight]) => Array<Item>(weight).fill(item)),
    );
  }
}

/** Ends an operation that has no record to work on. */
export class NoCandidateError extends Error {}
