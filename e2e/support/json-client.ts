/** Sends JSON or form data to `baseUrl`, and throws unless the status is 2xx. */
export class JsonClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  get = <Result>(path: string) => this.sendRequest<Result>('GET', path);
  post = <Result>(path: string, body?: object) => this.sendRequest<Result>('POST', path, body);
  put = <Result>(path: string, body?: object) => this.sendRequest<Result>('PUT', path, body);
  patch = <Result>(path: string, body: object) => this.sendRequest<Result>('PATCH', path, body);
  delete = <Result>(path: string) => this.sendRequest<Result>('DELETE', path);

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: isForm ? this.headers : { ...this.headers, 'Content-Type': 'application/json' },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }
}
