const API_PORT = 8000;

/** `bundleHost` is the host that served the bundle, with or without a port. */
export function getDevApiUrl(bundleHost: string): string {
  const { hostname } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${API_PORT}`;
}
