import createClient, { type Client } from 'openapi-fetch';

import type { paths, Role } from '../../src/api/schema';

export interface Account {
  phone: string;
  token: string;
  userId: string;
  /** Rejects on any status but 2xx. */
  api: Client<paths>;
}

async function requireSuccess(response: Response): Promise<Response> {
  if (!response.ok) {
    throw new Error(
      `${response.url} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

/** Arranges server state through the API and the /dev routes. */
export class Backend {
  private phoneCount = 0;

  constructor(readonly apiUrl: string) {}

  /** Returns a 10-digit number that no account has. */
  allocatePhone(): string {
    this.phoneCount += 1;
    return String(7_100_000_000 + this.phoneCount);
  }

  async postDev(path: string, body: object = {}) {
    const response = await fetch(`${this.apiUrl}/dev${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    return (await requireSuccess(response)).json();
  }

  async readOtpCode(phone: string): Promise<string> {
    const { items } = await (
      await fetch(`${this.apiUrl}/dev/sms?phone=${encodeURIComponent(phone)}`)
    ).json();
    return items[0].body.match(/\d{6}/)[0];
  }

  /** Returns the token in the newest confirmation link that was mailed to address. */
  async readEmailToken(address: string): Promise<string | undefined> {
    const { items } = await (
      await fetch(`${this.apiUrl}/dev/mail?to=${encodeURIComponent(address)}`)
    ).json();
    return items[0]?.body.match(/token=(\w+)/)[1];
  }

  async signIn(phone: string): Promise<Account> {
    const { token, user_id: userId } = await this.postDev('/sessions', {
      phone,
    });
    const api = createClient<paths>({
      baseUrl: this.apiUrl,
      headers: { Authorization: `Bearer ${token}` },
      fetch: async request => requireSuccess(await fetch(request)),
    });
    return { phone, token, userId, api };
  }

  /** Creates an account that has a role, but no profile or company. */
  async signUp(role: Role): Promise<Account> {
    const account = await this.signIn(this.allocatePhone());
    await account.api.PUT('/account/role', { body: { role } });
    return account;
  }
}
