import { getDevApiUrl } from './apiUrl';

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = '';
});

it.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:8000'],
  ['localhost', 'http://localhost:8000'],
  ['[::1]:8081', 'http://[::1]:8000'],
])('uses port 8000 of the bundle host %s', (bundleHost, expected) => {
  expect(getDevApiUrl(bundleHost)).toBe(expected);
});

it('prefers EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test';

  expect(getDevApiUrl('localhost:8081')).toBe('https://api.test');
});
