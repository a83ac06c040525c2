import fc from 'fast-check';

import { parseDeepLink } from './deepLink';

const jobId = '0b7e5c1a-3d2f-4a6b-9c8d-1e2f3a4b5c6d';

test.each([
  [`aaspaas://jobs/${jobId}`, { jobId }],
  [`aaspaas://jobs/${jobId}?ref=K7M4QX2P`, { jobId, referralCode: 'K7M4QX2P' }],
  [
    `https://aaspaas.test/j/${jobId}/?utm_source=chat&ref=k7m4qx2p#top`,
    { jobId, referralCode: 'K7M4QX2P' },
  ],
  [`https://aaspaas.test/j/${jobId}?ref=TOO-LONG-FOR-A-CODE`, { jobId }],
  ['https://aaspaas.test/r/K7M4QX2P', { referralCode: 'K7M4QX2P' }],
  ['aaspaas://r/k7m4qx2p', { referralCode: 'K7M4QX2P' }],
])('reads %s', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

test.each([
  '',
  'aaspaas://jobs/1',
  `aaspaas://jobs/${jobId}/applications`,
  'https://aaspaas.test/confirm-email?token=A',
])('ignores "%s"', url => {
  expect(parseDeepLink(url)).toBeNull();
});

test('reads the job id whatever the query string holds', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.string(), (id, query) => {
      expect(
        parseDeepLink(`https://aaspaas.test/j/${id}?${query}`)?.jobId,
      ).toBe(id);
    }),
    { seed: 1 },
  );
});
