import { assertReleaseApiUrl } from './releaseApiUrl';

it.each(['https://api.test', 'https://api.test:8443/v1/'])('accepts %p', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
});

it.each([undefined, '', 'http://api.test', 'api.test', 'https://'])('refuses %p', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
