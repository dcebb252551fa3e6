// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each caller knows its route's reply
type Body = any;

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else the bytes. */
  body: Body;
}

export interface Client {
  /** Sends a Buffer as a JPEG, a string as it is, and anything else as JSON. */
  call(method: string, path: string, body?: unknown): Promise<Answer>;
  /** Gives the body of a 200, and throws on any other answer. */
  ok(method: string, path: string, body?: unknown): Promise<Body>;
}

export function createClient(url: string, token?: string): Client {
  const call: Client['call'] = async (method, path, body) => {
    const isPhoto = Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': isPhoto ? 'image/jpeg' : 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: isPhoto || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const {status, headers} = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      bytes.length > 0 && headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };
  return {
    call,
    async ok(method, path, body) {
      const answer = await call(method, path, body);
      if (answer.status !== 200) {
        throw new Error(
          `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`,
        );
      }
      return answer.body;
    },
  };
}
