import fc from 'fast-check';

import {
  buildCompany,
  buildCompanyJob,
} from '../../../../test/builders/company';
import { limits } from '../../../api/limits';
import { parseOpenings, toJobInput, toJobValues } from './jobValues';

test.each([
  ['15', 15],
  [' 500 ', 500],
  ['१५', 15],
  ['', undefined],
  ['0', undefined],
  ['501', undefined],
  ['2.5', undefined],
  ['1e2', undefined],
])('parseOpenings(%j) is %s', (text, expectedCount) => {
  expect(parseOpenings(text)).toBe(expectedCount);
});

test('a perk that was typed but not added is saved too', () => {
  const values = {
    ...toJobValues(buildCompany()),
    perks: ['meals'],
    customPerk: ' Staff discount ',
  };

  expect(toJobInput(values).perks).toEqual(['meals', 'Staff discount']);
});

test('an unedited form sends the values of its job', () => {
  const salary = fc.integer({ min: 1, max: limits.SalaryInr.maximum });
  const numbers = fc.record({
    salary_min: salary,
    salary_max: salary,
    openings: fc.integer({ min: 1, max: limits.Openings.maximum }),
  });

  fc.assert(
    fc.property(numbers, overrides => {
      const job = buildCompanyJob({ ...overrides });

      expect(job).toMatchObject(toJobInput(toJobValues(buildCompany(), job)));
    }),
    { seed: 1 },
  );
});

test('a workplace that could not be named is left for the server to name', () => {
  const job = buildCompanyJob({ location_label: '' });

  expect(toJobInput(toJobValues(buildCompany(), job)).location_label).toBe('');
});
