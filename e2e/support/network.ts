import type { Page, Route, WebSocketRoute } from '@playwright/test';

import { API_URL } from './environment';

/** An exact API path such as `/conversations`, or a pattern. The query string is ignored. */
type ApiPath = string | RegExp;
type RestoreFunction = () => Promise<void>;

export type Network = Awaited<ReturnType<typeof createNetwork>>;

/** Create the controls that force the loading, error and offline states. Call before `goto`. */
export async function createNetwork(page: Page) {
  let isOffline = false;
  const sockets: WebSocketRoute[] = [];

  // Chromium's offline emulation leaves open WebSockets connected, so they pass through here.
  await page.routeWebSocket('**/events', async (socket) => {
    if (isOffline) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });

  async function interceptRequests(path: ApiPath, handler: (route: Route) => unknown) {
    const isMatch = ({ origin, pathname }: URL) =>
      origin === API_URL && (typeof path === 'string' ? pathname === path : path.test(pathname));
    await page.route(isMatch, handler);
    return () => page.unroute(isMatch, handler);
  }

  return {
    /** Leave requests to `path` pending. The returned function forwards them, or sends `response`. */
    async holdRequests(path: ApiPath, response?: { status: number }): Promise<RestoreFunction> {
      const heldRoutes: Route[] = [];
      const stopIntercepting = await interceptRequests(path, (route) => heldRoutes.push(route));
      return async () => {
        for (const route of heldRoutes) {
          await (response ? route.fulfill(response) : route.continue());
        }
        await stopIntercepting();
      };
    },

    /** Answer requests to `path` with 500 until the returned function is called. */
    failRequests(path: ApiPath): Promise<RestoreFunction> {
      return interceptRequests(path, (route) => route.fulfill({ status: 500 }));
    },

    async setOffline(value: boolean): Promise<void> {
      isOffline = value;
      await page.context().setOffline(isOffline);
      if (isOffline) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
  };
}
