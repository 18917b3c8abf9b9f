import { createUniqueEmail } from '../../support/createTestUser';
import type { SceneDriver, Scenes } from '../SceneDriver';

async function submitEmail(app: SceneDriver, email = createUniqueEmail()) {
  await app.open('EmailSignIn');
  await app.page.getByLabel('E-mail address').fill(email);
  await app.press('Send code');
}

async function enterCode(app: SceneDriver, code: string, email = 'ada@example.com') {
  await app.open('VerifyCode', { email });
  await app.page.getByLabel('6-digit code').pressSequentially(code);
}

export const scenes: Scenes = {
  welcome: (app) => app.open(),

  'welcome-test-logins': async (app) => {
    await app.open();
    await app.press('Continue with Google');
  },

  'welcome-google-pending': async (app) => {
    await app.stall('post', '/auth/google');
    await app.open();
    await app.press('Continue with Google');
    await app.press(/New account/);
  },

  'welcome-google-failed': async (app) => {
    await app.configureServices(({ googleSignIn }) => {
      googleSignIn.selectEmail = () => Promise.reject(new Error('Authorization failed'));
    });
    await app.open();
    await app.press('Continue with Google');
  },

  'welcome-session-expired': async (app) => {
    await app.signIn();
    await app.api.post('/auth/sign-out');
    await app.open();
    await app.page.getByText('Continue with e-mail').waitFor();
  },

  'email-empty': (app) => app.open('EmailSignIn'),

  'email-invalid': (app) => submitEmail(app, 'ada@example'),

  'email-sending': async (app) => {
    await app.stall('post', '/auth/email/start');
    await submitEmail(app, 'ada@example.com');
  },

  'email-offline': async (app) => {
    await app.open('EmailSignIn');
    await app.goOffline();
    await app.page.getByLabel('E-mail address').fill('ada@example.com');
    await app.press('Send code');
  },

  'code-empty': (app) => submitEmail(app),

  'code-partial': (app) =>
    enterCode(app, '481', 'augusta.ada.king.countess.of.lovelace@analytical-engine.example.com'),

  'code-verifying': async (app) => {
    await app.stall('post', '/auth/email/verify');
    await enterCode(app, '481516');
  },

  'code-expired': (app) => enterCode(app, '481516'),

  'code-resend': async (app) => {
    await enterCode(app, '');
    // Unlike page.clock, this ends with the document and leaves later scenes on the system time.
    await app.page.evaluate((time) => void (Date.now = () => time), Date.now() + 60_000);
    await app.page.getByRole('button', { name: 'Resend code' }).waitFor();
  },
};
