/** Runs at the usual speed from wherever it was last moved to. */
export class TestClock {
  private offset = 0;

  constructor(private readonly afterMove: () => Promise<void>) {}

  now = () => Date.now() + this.offset;

  /** Resolves once the sweeps that fell due have run. */
  advance(ms: number) {
    this.offset += ms;
    return this.afterMove();
  }

  set(instant: number) {
    return this.advance(instant - this.now());
  }
}
