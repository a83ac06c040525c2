import { createRecruiter } from '../e2e/support/builders';
import { dropNextResponse } from '../e2e/support/network';
import { test } from './support/fixtures';

const SALES_JOB = 'Pharmacy Sales Associate';

test('dashboard', async ({ app, recruiter }) => {
  await app.launch(recruiter);
  await app.captureScrolling('dashboard', 2);
  await app.tap('common:tab.company', 'tab');
  await app.capture('company');
  await app.tap('employer:company.edit');
  await app.captureScrolling('edit company', 2);
  await app.goBack();
  await app.tap('employer:unreadAlerts', 'tab');
  await app.capture('alerts');
  await app.tap('common:tab.jobs', 'tab');
  await app.tapItem(SALES_JOB);
  await app.tap('employer:job.menu');
  await app.capture('job menu');
  await app.tap('employer:action.close');
  await app.captureModal('close job');
});

test('job form', async ({ app, recruiter }) => {
  await app.launch(recruiter);
  await app.tap('employer:dashboard.postJob');
  await app.capture('new job');
  await app.tap('employer:form.publish');
  await app.capture('new job refused');
  await app.fill('employer:form.title', 'Cashier');
  await app.goBack();
  await app.tap('employer:dashboard.postJob');
  await app.capture('restored');
  await app.goBack();
  await app.tapItem(SALES_JOB);
  await app.tap('employer:job.menu');
  await app.tap('employer:action.edit');
  await app.captureScrolling('edit job', 8);
});

test('lost response', async ({ app, page, backend }) => {
  await app.launch(await createRecruiter(backend));
  await app.tap('employer:dashboard.postJob');
  await app.fill('employer:form.title', 'Cashier');
  const failure = page.waitForEvent('requestfailed');
  await dropNextResponse(page, 'POST', '/jobs');
  await app.tap('employer:form.saveDraft');
  await failure;
  await app.fill('employer:form.title', 'Head Cashier');
  await app.tap('employer:form.saveDraft');
  await app.captureModal('earlier job');
});

test('applicants', async ({ app, recruiter }) => {
  await app.launch(recruiter);
  await app.tapItem(SALES_JOB);
  await app.captureScrolling('applicants', 2);
  await app.tap('hiring:move.rejected');
  await app.captureModal('reject');
  await app.tap('hiring:move.interview_scheduled');
  await app.captureModal('interview');
  await app.tapItem('Priya Kale');
  await app.captureScrolling('applicant', 4);
  await app.goBack();
  await app.tapItem('Anjali Rao');
  await app.tap('hiring:feedback.add');
  await app.capture('feedback');
  await app.page.getByRole('slider').locator('[tabindex]').nth(3).click();
  await app.captureModal('feedback rated');
});

test('talent', async ({ app, recruiter }) => {
  await app.launch(recruiter);
  await app.tap('common:tab.talent', 'tab');
  await app.captureScrolling('talent', 2);
  await app.tapItem('Farah Sayyed');
  await app.capture('expanded');
  await app.tap('common:action.change');
  await app.captureModal('area');
  await app.tap('hiring:talent.addSkill');
  await app.captureModal('skills');
  await app.tapItem(app.matchText('hiring:talent.forJob'));
  await app.captureModal('job choice');
});
