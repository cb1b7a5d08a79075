/** Hands out names that no earlier caller has. */
export class NameClaims {
  private readonly taken = new Set<string>();
  private readonly nextCopy = new Map<string, number>();

  constructor(private readonly numbered: (name: string, copy: number) => string) {}

  /** New names for those of `names` that are taken. The rest keep theirs. */
  claim(names: Iterable<string>): Map<string, string> {
    const clashing = [...new Set(names)].filter((name) => this.taken.size === this.taken.add(name).size);
    return new Map(clashing.map((name) => [name, this.claimCopyOf(name)]));
  }

  private claimCopyOf(name: string): string {
    let copy = this.nextCopy.get(name) ?? 2;
    while (this.taken.has(this.numbered(name, copy))) copy++;
    this.nextCopy.set(name, copy + 1);
    this.taken.add(this.numbered(name, copy));
    return this.numbered(name, copy);
  }
}
