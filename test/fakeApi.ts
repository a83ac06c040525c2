interface RecordedRequest {
  /** The method and path, such as "GET /jobs/1". */
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

/** A JSON body, a Response, or a function of the request that returns one. A function that throws is a network failure. */
export type Routes = Record<
  string,
  object | null | ((request: RecordedRequest) => unknown)
>;

export function refuse(
  status: number,
  message: string,
  field?: string,
  code = 'refused',
) {
  return () => Response.json({ code, message, field }, { status });
}

/** Returns a fetch that answers from routes, and the requests that it has received. */
export function createFakeApi(routes: Routes) {
  const requests: RecordedRequest[] = [];

  async function answer(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recorded = {
      route: `${request.method} ${url.pathname}`,
      query: url.searchParams,
      headers: request.headers,
      body: isJson ? await request.json() : undefined,
    };
    requests.push(recorded);
    const handler =
      recorded.route in routes
        ? routes[recorded.route]
        : refuse(404, `no fake route ${recorded.route}`);
    const result =
      typeof handler === 'function' ? await handler(recorded) : handler;
    if (result instanceof Response) {
      return result;
    }
    return result === null
      ? new Response(null, { status: 204 })
      : Response.json(result);
  }

  function fetch(request: Request, init?: RequestInit): Promise<Response> {
    return new Promise((resolve, reject) => {
      init?.signal?.addEventListener('abort', () =>
        reject(new Error('request aborted')),
      );
      answer(request).then(resolve, reject);
    });
  }

  return { fetch, requests };
}

export function listRequests(requests: RecordedRequest[], route: string) {
  return requests.filter(request => request.route === route);
}

export function listBodies(requests: RecordedRequest[], route: string) {
  return listRequests(requests, route).map(request => request.body);
}
