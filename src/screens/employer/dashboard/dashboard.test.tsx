import { act, screen } from '@testing-library/react-native';

import {
  buildCompany,
  buildCompanyJob,
  buildStageCounts,
} from '../../../../test/builders/company';
import { buildPage } from '../../../../test/builders/jobs';
import { pressControl } from '../../../../test/controls';
import { renderEmployerApp } from '../../../../test/employer';
import { listBodies } from '../../../../test/fakeApi';
import {
  createFakePushChannel,
  createTestEvent,
} from '../../../../test/fakeServices';

const jobWithApplicants = buildCompanyJob({
  stage_counts: buildStageCounts({
    applied: 4,
    offered: 2,
    hired: 1,
    rejected: 5,
  }),
});

test('shows the hires of a job against its openings', async () => {
  renderEmployerApp({ 'GET /company/jobs': buildPage([jobWithApplicants]) });

  expect(await screen.findByText('1 of 3 hired')).toBeOnTheScreen();
});

test.each([
  [{ status: 'pending' }, /once our staff verify your company/],
  [
    { status: 'pending', return_reason: 'The GSTIN is of another firm.' },
    /The GSTIN is of another firm/,
  ],
  [{ status: 'suspended' }, /Your jobs are hidden/],
])(
  'explains why the jobs of %j are not visible',
  async (company, expectedReason) => {
    renderEmployerApp({ 'GET /company': buildCompany(company) });

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(await screen.findByText('Not visible')).toBeOnTheScreen();
  },
);

test('closing first counts the latest active applicants and offers', async () => {
  const { requests } = renderEmployerApp({
    'GET /company/jobs/job-1': jobWithApplicants,
  });

  await pressControl('Options for Billing Executive');
  await pressControl(/Close job/);

  expect(
    await screen.findByText(
      /This rejects 6 applicants. 2 hold an offer from you./,
    ),
  ).toBeOnTheScreen();
  expect(listBodies(requests, 'PATCH /jobs/job-1')).toEqual([]);
});

test('a closed job can only be duplicated', async () => {
  renderEmployerApp({
    'GET /company/jobs': buildPage([buildCompanyJob({ status: 'closed' })]),
  });

  await pressControl('Options for Billing Executive');

  expect(await screen.findByText('Duplicate job')).toBeOnTheScreen();
  expect(screen.queryByText('Edit job')).toBeNull();
  expect(screen.queryByText('Close job')).toBeNull();
});

test('a deleted draft leaves the list', async () => {
  const drafts = [buildCompanyJob({ status: 'draft' })];
  renderEmployerApp({
    'GET /company/jobs': () => buildPage(drafts),
    'DELETE /jobs/job-1'() {
      drafts.pop();
      return null;
    },
  });

  await pressControl('Options for Billing Executive');
  await pressControl(/Delete draft/);
  await screen.findByText('Delete this draft?');
  await pressControl('Delete draft');

  expect(
    await screen.findByText('Hire from your neighbourhood'),
  ).toBeOnTheScreen();
});

test('a new applicant raises the number to review', async () => {
  const pushChannel = createFakePushChannel();
  const company = buildCompany({ unreviewed_applicant_count: 41 });
  renderEmployerApp(
    { 'GET /company': () => company },
    { services: { pushChannel } },
  );
  await screen.findByText('41');

  company.unreviewed_applicant_count = 42;
  act(() => pushChannel.emit(createTestEvent('new_applicant')));

  expect(await screen.findByText('42')).toBeOnTheScreen();
});
