import { parseReleaseApiUrl } from './buildConfig';

test('an HTTPS address loses its trailing slash', () => {
  expect(parseReleaseApiUrl('https://api.test/v1/')).toBe(
    'https://api.test/v1',
  );
});

test.each(['', 'http://api.test', 'api.test', 'https://'])(
  'the address "%s" fails with the name of the setting',
  apiUrl => {
    expect(() => parseReleaseApiUrl(apiUrl)).toThrow('AASPAAS_API_URL');
  },
);
