type Values = Record<string, unknown>;

/** An endpoint's address below /api, with its parameters and query filled in. */
export function pathOf({ url }: { url: string }, input: { params?: unknown; query?: unknown } = {}): string {
  const { params = {}, query = {} } = input as { params?: Values; query?: Values };
  const path = url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.keys(query)
    .filter((name) => query[name] !== undefined && query[name] !== null && query[name] !== '')
    .sort()
    .map((name) => `${name}=${encodeURIComponent(String(query[name]))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
