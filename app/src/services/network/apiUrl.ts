/** Returns the API's base URL, which Metro inlines from `EXPO_PUBLIC_API_URL` at build time. */
export function getApiUrl(): string {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl || !/^https?:\/\/.+\/api\/?$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be a URL such as https://parts.example.com/api, received ${apiUrl}`,
    );
  }
  return apiUrl.replace(/\/$/, '');
}
