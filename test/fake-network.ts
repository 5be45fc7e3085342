import type { FakeServer } from '@/test/fake-server/fake-server';

export type NetworkFault =
  'lostRequest' | 'lostResponse' | 'noResponse' | 'serverError' | 'rateLimited' | 'captivePortal';

/** The path between one phone and the server. Each of `faults` spoils one request, in order. */
export function createFakeNetwork(server: FakeServer) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const faults: NetworkFault[] = [];
  let isOnline = true;

  async function fetch(request: Request, { signal }: RequestInit): Promise<Response> {
    switch (isOnline ? faults.shift() : 'lostRequest') {
      case 'lostRequest':
        throw new Error('Network request failed');
      case 'lostResponse':
        await server.fetch(request);
        throw new Error('Network request failed');
      case 'noResponse':
        return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
      case 'serverError':
        return new Response('{"code":"unavailable","message":""}', { status: 503 });
      case 'rateLimited':
        return new Response('{"code":"rate_limited","message":""}', {
          status: 429,
          headers: { 'Retry-After': '5' },
        });
      case 'captivePortal':
        return new Response('<html>Sign in to this network</html>', { status: 403 });
      case undefined:
        return server.fetch(request);
    }
  }

  function subscribe(listener: (isOnline: boolean) => void) {
    listeners.add(listener);
    listener(isOnline);
    return () => listeners.delete(listener);
  }

  function setOnline(nextIsOnline: boolean) {
    isOnline = nextIsOnline;
    listeners.forEach((listener) => listener(isOnline));
  }

  return { faults, listeners, fetch, subscribe, setOnline };
}
