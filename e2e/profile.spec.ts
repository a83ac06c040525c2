import {
  allocateEmptyPosition,
  createRecruiter,
  createSeeker,
  moveNorth,
  publishJob,
} from './support/builders';
import { expect, test } from './support/fixtures';
import { pickFromGallery } from './support/flows';
import type { Phone } from './support/phone';

const UPLOADED_IMAGE = 'img[src^="data:image/jpeg"]';

async function pickPhoto(phone: Phone, buffer: Buffer) {
  await phone.tap('Profile', 'tab');
  await phone.tap('Add a photo');
  await pickFromGallery(phone, buffer);
}

test('a photo from the gallery is shown, and can be removed', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await createSeeker(backend));

  await pickPhoto(phone, await page.screenshot());
  await expect(page.locator(UPLOADED_IMAGE)).toHaveJSProperty('complete', true);
  await phone.tap('Change photo');
  await phone.tap('Remove photo');

  await expect(page.getByText('Photo removed')).toBeVisible();
  await expect(page.locator(UPLOADED_IMAGE)).toHaveCount(0);
});

test('a file that is not an image is refused with the reason', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await createSeeker(backend));

  await pickPhoto(phone, Buffer.from('plain text'));

  await expect(page.getByText('Choose a JPEG or PNG image.')).toBeVisible();
});

test('a change of skills refreshes the match in the feed', async ({
  phone,
  page,
  backend,
}) => {
  const home = allocateEmptyPosition();
  await publishJob(await createRecruiter(backend, moveNorth(home, 2)));
  await phone.launch(await createSeeker(backend, home));
  await expect(page.getByLabel('100% match')).toBeVisible();

  await phone.tap('Profile', 'tab');
  await phone.tap(/^Skills/);
  await phone.tap(/^Billing$/, 'checkbox');
  await phone.tap(/^Save$/);
  await phone.tap('Jobs', 'tab');

  await expect(page.getByLabel('70% match')).toBeVisible();
});

test('dragging the pin renames the home and saves its position', async ({
  phone,
  page,
  backend,
}) => {
  const seeker = await createSeeker(backend);
  await phone.launch(seeker);
  await phone.tap('Profile', 'tab');
  await phone.tap(/^Home/);
  const map = (await page.getByTestId('map').last().boundingBox())!;

  await page.mouse.move(map.x + map.width - 20, map.y + 60);
  await page.mouse.down();
  await page.mouse.move(map.x + 20, map.y + 60, { steps: 10 });
  const lookup = page.waitForResponse(
    response =>
      response.url().includes('/places/reverse') &&
      response.request().method() === 'GET',
  );
  await page.mouse.up();
  const place = await (await lookup).json();
  await expect(page.getByText(place.label).last()).toBeVisible();
  await phone.tap(/^Save$/);

  await expect(page.getByText('Profile updated')).toBeVisible();
  expect(place.label).not.toContain('Kothrud');
  expect((await seeker.api.GET('/profile')).data).toMatchObject({
    home_label: place.label,
    home_lng: place.lng,
  });
});

test('the discoverable switch is saved', async ({ phone, page, backend }) => {
  const seeker = await createSeeker(backend);
  await phone.launch(seeker);
  await phone.tap('Profile', 'tab');

  await phone.tap(/Discoverable/, 'switch');

  await expect(page.getByRole('switch')).toBeChecked();
  await expect
    .poll(async () => (await seeker.api.GET('/profile')).data!.discoverable)
    .toBe(true);
});
