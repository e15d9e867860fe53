import { gunzipSync } from 'node:zlib';
import { COMPACT_JSON_TYPE, expandJson, SYNC_FORMAT, SYNC_FORMAT_HEADER } from '@cbhi/domain';
import type { TestServer } from '@cbhi/server/testing';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createHttp, type Http } from '../../services/api/http';

type Request = InternalAxiosRequestConfig;
type Reply = Pick<AxiosResponse<string>, 'status' | 'data'>;

export const NETWORK_FAULTS = [
  'dropped request',
  'delayed request',
  'repeated request',
  'lost reply',
  'repeated reply',
  'partial reply',
  'portal page',
  '5xx before commit',
  '5xx after commit',
  '413',
  '429',
  'proxy 404',
  'newer server',
  'older server',
  'unknown value',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** So that a fault can change it. */
function plainJson(text: string, type: unknown): string {
  const isCompact = String(type).startsWith(COMPACT_JSON_TYPE);
  return isCompact ? JSON.stringify(expandJson(JSON.parse(text))) : text;
}

function rewrite(reply: Reply, changes: (body: { results?: unknown[] }) => object): Reply {
  const body = JSON.parse(reply.data);
  return { ...reply, data: JSON.stringify({ ...body, ...changes(body) }) };
}

/** Every other item gets a field that the server has never heard of. */
function withUnknownField(request: Request): Request {
  if (!request.url?.endsWith('/sync')) return request;
  const { data } = request;
  const text = typeof data === 'string' ? data : String(gunzipSync(data));
  const body = JSON.parse(plainJson(text, request.headers.getContentType()));
  const items = body.items.map((item: object, index: number) =>
    index % 2 === 0 ? { ...item, fromNewerApp: true } : item,
  );
  request.headers.delete('Content-Encoding');
  request.headers.setContentType('application/json');
  return { ...request, data: JSON.stringify({ ...body, items }) };
}

/** One line to the server, beneath the app's own axios client. Requests skip only the socket. */
export class Network {
  /** Strikes one request, after `spared` others have passed. */
  fault: { name: NetworkFault; spared: number } | undefined;
  /** Runs once, while the next reply is on its way. */
  meanwhile: (() => Promise<unknown>) | undefined;
  readonly http: Http;
  private readonly delayed: Request[] = [];
  private lastReply: Reply = { status: 502, data: '' };

  constructor(
    private readonly server: TestServer,
    phoneTime: () => number,
  ) {
    const http = createHttp(server.url, async () => true, { phoneTime });
    this.http = (reply, request) =>
      http(reply, { ...request, adapter: (config) => this.answer(config) });
  }

  /** Requests that the phone gave up on reach the server after all. */
  async deliverDelayed(): Promise<void> {
    for (const request of this.delayed.splice(0)) await this.deliver(request);
  }

  private async deliver({ method, url, params, headers, data }: Request): Promise<Reply> {
    const reply = await this.server.app.inject({
      method: method as 'get' | 'post' | 'put',
      url,
      query: params,
      headers: headers.toJSON(true) as Record<string, string>,
      payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
    });
    const { statusCode, body } = reply;
    // The phone would take a bug in the server for a passing fault, and quietly try again.
    if (statusCode >= 500 && !body.includes('"server_clock"'))
      throw new Error(`The server failed at ${method} ${url}`);
    return { status: statusCode, data: plainJson(body, reply.headers['content-type']) };
  }

  private async strike(fault: NetworkFault, request: Request): Promise<Reply> {
    switch (fault) {
      case 'dropped request':
        throw new AxiosError(fault, 'ECONNRESET');
      case 'delayed request':
        this.delayed.push(request);
        throw new AxiosError(fault, 'ETIMEDOUT');
      case 'portal page':
        return { status: 200, data: '<html>Please recharge</html>' };
      case '5xx before commit':
        return { status: 503, data: '' };
      case 'proxy 404':
        return { status: 404, data: 'Not found' };
      case 'newer server':
        return this.passToOtherFormat(request, SYNC_FORMAT + 1);
      case 'older server':
        return this.passToOtherFormat(withUnknownField(request), SYNC_FORMAT - 1);
      case '413':
      case '429':
        return { status: Number(fault), data: '' };
    }
    const earlier = this.lastReply;
    const reply = await this.pass(request);
    switch (fault) {
      case 'repeated request':
        return this.pass(request);
      case 'lost reply':
        throw new AxiosError(fault, 'ECONNRESET');
      case 'repeated reply':
        return earlier;
      case '5xx after commit':
        return { status: 504, data: '' };
      case 'partial reply':
        return rewrite(reply, ({ results }) => ({
          results: results?.filter((_, index) => index % 2 === 1),
        }));
      case 'unknown value':
        return rewrite(reply, () => ({ reference: { user: { role: 'auditor' } } }));
    }
  }

  /** The server sees a format that is not its own, and so does the phone. */
  private async passToOtherFormat(request: Request, format: number): Promise<Reply> {
    request.headers.set(SYNC_FORMAT_HEADER, String(SYNC_FORMAT + 1));
    return rewrite(await this.pass(request), () => ({ format }));
  }

  private async pass(request: Request): Promise<Reply> {
    this.lastReply = await this.deliver(request);
    const { meanwhile } = this;
    this.meanwhile = undefined;
    await meanwhile?.();
    return this.lastReply;
  }

  private async answer(config: Request): Promise<AxiosResponse> {
    const due = this.fault && this.fault.spared-- === 0 ? this.fault.name : undefined;
    if (due) this.fault = undefined;
    const reply = await (due ? this.strike(due, config) : this.pass(config));
    const response = { ...reply, statusText: '', headers: {}, config };
    if (reply.status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  }
}
