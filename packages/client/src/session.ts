import type { CallInput, SignedIn, User } from '@approval/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Device, readJson } from './device.ts';
import { type Call, CallError, post } from './post.ts';

export type SessionState = {
  serverUrl: string;
  user: User | null;
  /** Outlives an expired session, and is used again by whoever is a member of it. */
  workspaceId: string | null;
  hasExpired: boolean;
  /** A sign-out that the server has yet to hear of. */
  owesLogout: boolean;
};

type SignInCall = 'auth.login' | 'auth.verifyCode' | 'auth.resetPassword' | 'invites.accept';
type Tokens = { accessToken: string; expiresAt: number; refreshToken?: string };

export type Session = {
  state: StoreApi<SessionState>;
  call: Call;
  /** For the calls that need no sign-in. */
  callPublic: Call;
  accessToken(): Promise<string>;
  /** Asks the server who is signed in. In a browser, this also picks up a sign-in made in the other app. */
  refresh(): Promise<void>;
  signIn<Name extends SignInCall>(name: Name, input: CallInput<Name>): Promise<User>;
  signOut(): Promise<void>;
};

const KEY = 'session';
const RENEW_BEFORE_MS = 3 * 60_000;

export function createSession(device: Device): Session {
  const { storage, vault } = device;
  const useCookie = vault === null;
  const state = createStore<SessionState>(() => ({
    serverUrl: device.defaultServerUrl,
    user: null,
    workspaceId: null,
    hasExpired: false,
    owesLogout: false,
    ...readJson<SessionState>(storage, KEY),
  }));
  state.subscribe((current) => storage.set(KEY, JSON.stringify(current)));

  let tokens: Promise<Tokens | null> =
    vault?.get().then(
      (text) => (text ? JSON.parse(text) : null),
      () => null,
    ) ?? Promise.resolve(null);
  let refreshing: Promise<Tokens> | null = null;
  /** Rises with each sign-in and sign-out, so that an answer from before is not adopted. */
  let epoch = 0;

  const callPublic: Call = (name, input, options) =>
    post(device, state.getState().serverUrl, name, input, options);
  const signedOut = (): CallError => new CallError(401, { code: 'UNAUTHORIZED', message: 'Sign in again' });

  async function keep(next: Tokens | null): Promise<void> {
    tokens = Promise.resolve(next);
    await vault?.set(next && JSON.stringify(next));
  }

  async function adopt({ accessToken, expiresIn, refreshToken, user }: SignedIn): Promise<Tokens> {
    const next = { accessToken, refreshToken, expiresAt: device.now() + expiresIn * 1000 };
    await keep(next);
    state.setState({ user, hasExpired: false, owesLogout: false });
    return next;
  }

  async function logOut(): Promise<void> {
    await callPublic('auth.logout', { refreshToken: (await tokens)?.refreshToken });
    if (!state.getState().owesLogout) return;
    await keep(null);
    state.setState({ owesLogout: false });
  }

  async function trade(): Promise<Tokens> {
    if (state.getState().owesLogout) throw await logOut().then(signedOut);
    const started = epoch;
    const answer = await callPublic('auth.refresh', {
      refreshToken: (await tokens)?.refreshToken,
      useCookie,
    }).catch((error: CallError) => {
      // Only the server's own word ends a session; a network error never does.
      if (error.status === 401 && epoch === started)
        state.setState(({ user, hasExpired }) => ({ user: null, hasExpired: hasExpired || user !== null }));
      throw error;
    });
    if (epoch !== started) throw signedOut();
    return adopt(answer);
  }

  function renew(): Promise<Tokens> {
    refreshing ??= trade().finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  async function accessToken(): Promise<string> {
    const current = await tokens;
    return (current && current.expiresAt - RENEW_BEFORE_MS > device.now() ? current : await renew())
      .accessToken;
  }

  const call: Call = async (name, input, options) => {
    const { user, serverUrl } = state.getState();
    const send = (token: string) => {
      // In a browser the cookie may have become someone else's, and nothing is done in their name.
      if (state.getState().user?.id !== user?.id) throw signedOut();
      return post(device, serverUrl, name, input, { ...options, token });
    };
    const token = await accessToken();
    try {
      return await send(token);
    } catch (error) {
      if ((error as CallError).status !== 401) throw error;
      return send((await renew()).accessToken);
    }
  };

  return {
    state,
    call,
    callPublic,
    accessToken,
    refresh: () =>
      renew().then(
        () => {},
        () => {},
      ),
    async signIn(name, input) {
      const token =
        name === 'invites.accept' && state.getState().user
          ? await accessToken().catch(() => undefined)
          : undefined;
      const answer = (await post(
        device,
        state.getState().serverUrl,
        name,
        { ...input, useCookie },
        { token },
      )) as SignedIn;
      epoch++;
      await adopt(answer);
      return answer.user;
    },
    async signOut() {
      epoch++;
      state.setState({ user: null, workspaceId: null, hasExpired: false, owesLogout: true });
      await logOut().catch(() => {});
    },
  };
}
