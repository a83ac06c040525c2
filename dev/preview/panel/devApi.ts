import { apiUrl, TOKEN_KEY } from '../deviceState';

/** Calls the dev server as the account that is signed in on the phone. A body makes it a POST. */
export async function callServer<Result>(
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(apiUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${localStorage.getItem(TOKEN_KEY)}` },
    body: body && JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}
