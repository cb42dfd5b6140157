function keep(value: unknown, paths: string[][]): unknown {
  if (paths.some(path => path.length === 0)) {
    return value;
  }
  if (paths.length === 0 || typeof value !== 'object' || value === null) {
    return undefined;
  }
  if (Array.isArray(value)) {
    const items = value
      .map(item => keep(item, paths))
      .filter(item => item !== undefined);
    return items.length > 0 ? items : undefined;
  }
  const entries = Object.entries(value)
    .map(([name, child]) => {
      const below = paths
        .filter(([step]) => step === name || step === '*')
        .map(path => path.slice(1));
      return [name, keep(child, below)];
    })
    .filter(([, child]) => child !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Keeps only the joinFacts paths. As on OpenSearch, a parent that is left empty goes too. */
export const filterPaths = (value: unknown, paths: string[]): unknown =>
  keep(
    value,
    paths.map(path => path.split('.')),
  ) ?? {};
