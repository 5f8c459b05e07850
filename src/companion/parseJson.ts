/** Returns null for absent or malformed text, which every schema then rejects. */
export function parseJson(json: string | null | undefined): unknown {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}
