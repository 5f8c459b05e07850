/** An undefined value omits the parameter; an array is one comma-separated value. */
export type QueryParameters = Record<
  string,
  string | number | boolean | string[] | undefined
>;

/**
 * Appends `path` and `parameters` to a configured URL. The query of `baseUrl`
 * is kept, except for the names that are keys of `parameters`.
 */
export function buildUrl(
  baseUrl: string,
  path: string,
  parameters: QueryParameters,
): string {
  const [urlWithoutFragment] = baseUrl.trim().split('#');
  const [address, ...queryParts] = urlWithoutFragment.split('?');
  const configuredPairs = queryParts
    .join('?')
    .split('&')
    .filter(pair => pair !== '' && !(pair.split('=')[0] in parameters));
  const requestPairs = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);

  const url = path === '' ? address : address.replace(/\/+$/, '') + path;
  const query = [...configuredPairs, ...requestPairs].join('&');
  return query === '' ? url : `${url}?${query}`;
}
