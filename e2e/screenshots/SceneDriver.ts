import type { AxiosInstance } from 'axios';
import type { Disposable, Page, Route } from 'playwright-core';

import type { RootStackParamList } from '@/navigation/types';

import { PageMonitor } from './PageMonitor';
import type { PreviewControls } from '../../dev/previewControls';
import { createTestUser, type TestUser, type TestUserOptions } from '../support/createTestUser';

/** The scenes of one feature by name. A scene is captured when its function resolves. */
export type Scenes = Record<string, (app: SceneDriver) => Promise<void>>;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type RouteName = keyof RootStackParamList;
export type ServerUrls = { previewUrl: string; apiUrl: string };

/** Brings the development preview into the state that a scene shows. */
export class SceneDriver {
  readonly monitor: PageMonitor;
  private user: TestUser | undefined;
  private readonly initScripts: Disposable[] = [];

  constructor(
    readonly page: Page,
    private readonly urls: ServerUrls,
  ) {
    this.monitor = new PageMonitor(page);
  }

  /** Calls the API as the signed-in user, to arrange data. */
  get api(): AxiosInstance {
    if (!this.user) throw new Error('signIn must be called before api is used');
    return this.user.api;
  }

  /** Stores the session of a test login, by default a new free user. Call it before `open`. */
  async signIn(options?: TestUserOptions): Promise<void> {
    this.user = await createTestUser(this.urls.apiUrl, options);
    const script = await this.page.addInitScript(
      ({ token, userId }) => {
        sessionStorage.setItem('tickerlight.sessionToken', token);
        localStorage.setItem('tickerlight.userId', userId);
      },
      { token: this.user.token, userId: this.user.userId },
    );
    this.initScripts.push(script);
  }

  /** Runs `configure` in the page before the app renders. Call it once, before `open`. */
  async configureServices(
    configure: (services: PreviewControls['services']) => void,
  ): Promise<void> {
    const script = await this.page.addInitScript(`{
      let controls;
      Object.defineProperty(globalThis, 'tickerlight', {
        get: () => controls,
        set(value) { controls = value; (${configure})(value.services); },
      });
    }`);
    this.initScripts.push(script);
  }

  /** Launches the app, and navigates to the route `name` if it is given. */
  async open<TName extends RouteName>(
    name?: TName,
    params?: RootStackParamList[TName],
  ): Promise<void> {
    await this.page.goto(this.urls.previewUrl);
    await this.page.getByRole('heading').first().waitFor();
    if (name) await this.navigate(name, params);
  }

  async navigate<TName extends RouteName>(
    name: TName,
    params?: RootStackParamList[TName],
  ): Promise<void> {
    const action = { type: 'NAVIGATE', payload: { name, params, pop: true } as object };
    await this.page.waitForFunction(() => tickerlight.navigation.isReady());
    await this.page.evaluate((pageAction) => tickerlight.navigation.dispatch(pageAction), action);
  }

  /** Presses the topmost visible control whose accessible name is, or matches, `name`. */
  async press(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  /** Responds with `body`: JSON, or a string as it is. A `:name` in `path` matches any segment. */
  async mock(method: Method, path: string, body: object | string): Promise<void> {
    const response = typeof body === 'string' ? { body } : { json: body };
    await this.intercept(method, path, (route) => route.fulfill(response));
  }

  /** Passes the server's JSON response through `transform`. */
  async override<TBody>(
    method: Method,
    path: string,
    transform: (body: TBody) => TBody,
  ): Promise<void> {
    await this.intercept(method, path, async (route) => {
      const response = await route.fetch({ maxRetries: 3 }).catch(() => null);
      // An aborted request fails the scene, whereas a rejection here would end the whole run.
      if (response?.ok()) await route.fulfill({ json: transform(await response.json()) });
      else await route.abort();
    });
  }

  async fail(method: Method, path: string, status = 500, error: object = {}): Promise<void> {
    const json = { code: 'failed', message: 'Something went wrong. Please try again.', ...error };
    await this.intercept(method, path, (route) => route.fulfill({ status, json }));
  }

  /** Never responds, which holds the loading state. */
  async stall(method: Method, path: string): Promise<void> {
    await this.intercept(method, path, (route) => this.monitor.ignoreRequest(route.request()));
  }

  /** Lets the current screen finish loading, then disconnects the browser. */
  async goOffline(): Promise<void> {
    await this.waitUntilSettled();
    await this.page.context().setOffline(true);
  }

  /** Waits until no request is pending, stalled ones aside, and transitions have ended. */
  async waitUntilSettled(): Promise<void> {
    await this.monitor.waitUntilIdle();
  }

  /** Unloads the app and removes the scene's state from `page`, which the next scene reuses. */
  async resetPage(): Promise<void> {
    this.monitor.removeListeners();
    await Promise.all(this.initScripts.map((script) => script.dispose()));
    await this.page.context().setOffline(false);
    // Metro's status page has the app's origin, so it keeps the renderer process and its storage.
    await this.page.goto(`${this.urls.previewUrl}/status`);
    await this.page.evaluate(() => [localStorage, sessionStorage].forEach((area) => area.clear()));
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.mouse.up();
    await this.page.mouse.move(0, 0);
  }

  private async intercept(
    method: Method,
    path: string,
    handle: (route: Route) => unknown,
  ): Promise<void> {
    const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
    await this.page.route(
      (url) => url.origin === this.urls.apiUrl && pathPattern.test(url.pathname),
      (route) =>
        route.request().method() === method.toUpperCase() ? handle(route) : route.fallback(),
    );
  }
}
