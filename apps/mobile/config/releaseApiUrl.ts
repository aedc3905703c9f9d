export function assertReleaseApiUrl(apiUrl: string | undefined): void {
  if (apiUrl?.startsWith('https://') && URL.canParse(apiUrl)) {
    return;
  }
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got ${JSON.stringify(apiUrl)}`,
  );
}
