import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { listRequests, refuse } from '../../test/fakeApi';
import { renderScreen } from '../../test/render';
import { Avatar } from './Avatar';

const IMAGE_ROUTE = 'GET /uploads/1';

function renderAvatar(shape, respond) {
  return renderScreen(
    () => <Avatar name="Priya Kale" imagePath="/uploads/1" shape={shape} />,
    { routes: { [IMAGE_ROUTE]: respond } },
  );
}

const respondWithImage = () =>
  new Response('image', { headers: { 'Content-Type': 'image/jpeg' } });

async function findImageUri() {
  return (await waitFor(() => screen.UNSAFE_getByType(Image))).props.source.uri;
}

test('a photo is shown from a data URI, which the phone does not cache', async () => {
  renderAvatar('round', respondWithImage);

  expect(await findImageUri()).toBe(`data:image/jpeg;base64,${btoa('image')}`);
});

test('a logo is shown from its URL', async () => {
  renderAvatar('square', respondWithImage);

  expect(await findImageUri()).toBe('https://api.test/uploads/1');
});

test('a photo that cannot be loaded leaves the initials', async () => {
  const { requests } = renderAvatar('round', refuse(404, 'Not found.'));

  await waitFor(() =>
    expect(listRequests(requests, IMAGE_ROUTE)).toHaveLength(1),
  );

  expect(
    screen.getByText('PK', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
