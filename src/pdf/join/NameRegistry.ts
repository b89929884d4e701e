/** The names of one input. */
export interface NameScope {
  /** Returns the name that `name` has in the output. */
  claimName(name: string): string;
  /** The output names that differ from the input's, by input name. */
  changedNames: ReadonlyMap<string, string>;
}

/** Keeps the names of different inputs apart: the second input's `total` becomes `total_2`. */
export class NameRegistry {
  private readonly usedNames = new Set<string>();
  private scopeCount = 0;

  /** Call once for each input, in order. */
  createScope(): NameScope {
    const suffix = `_${++this.scopeCount}`;
    const outputNames = new Map<string, string>();
    const changedNames = new Map<string, string>();
    const claimName = (name: string): string => {
      let outputName = outputNames.get(name);
      if (outputName !== undefined) return outputName;
      outputName = name;
      while (this.usedNames.has(outputName)) outputName += suffix;
      this.usedNames.add(outputName);
      outputNames.set(name, outputName);
      if (outputName !== name) changedNames.set(name, outputName);
      return outputName;
    };
    return { claimName, changedNames };
  }
}
