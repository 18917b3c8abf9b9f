import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SavedScreensScreen } from '@/features/screener/SavedScreensScreen';
import { getCurrentRoute, mockApi, pressButton, renderScreen } from '@tests/support';

import { mockScreenerApi, QUERY, renderScreener, runQuery, SAVED_SCREEN } from './screenerFixtures';

const { definition, summary } = SAVED_SCREEN;

const RECENT_SCREEN = { definition, summary, matchCount: 4, lastRunAt: SAVED_SCREEN.createdAt };

function renderSavedScreens(items = [SAVED_SCREEN]) {
  mockApi.get('/screens/recent', { items: [{ ...RECENT_SCREEN, summary: 'RSI under 25' }] });
  mockApi.get('/screens/saved', { items });
  renderScreen(SavedScreensScreen, { name: 'SavedScreens' });
}

async function saveRunAs(name: string) {
  await runQuery();
  await pressButton('Save');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save screen');
}

async function deleteSavedScreen() {
  await pressButton('Rename or delete Tech dips');
  mockApi.delete('/screens/saved/screen-1');
  mockApi.get('/screens/saved', { items: [] });
  await pressButton('Delete screen');
}

beforeEach(() => void mockScreenerApi());

test('a run is saved under the name that the user gives it', async () => {
  const requests = mockApi.put('/screens/saved/:id', SAVED_SCREEN);

  await saveRunAs(' Tech dips ');

  await screen.findByText('Screen saved');
  expect(requests[0]?.body).toEqual({ name: 'Tech dips', definition });
});

test('a blank name is refused', async () => {
  await saveRunAs(' ');

  expect(await screen.findByText('Give this screen a name.')).toBeOnTheScreen();
});

test('a failed save shows its message and keeps the name', async () => {
  mockApi.fail('put', '/screens/saved/:id', 409, { message: 'Delete one to make room.' });

  await saveRunAs('Tech dips');

  expect(await screen.findByText('Delete one to make room.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tech dips');
});

test('a run of a saved screen is marked as saved', async () => {
  mockApi.get('/screens/saved', { items: [SAVED_SCREEN] });

  await runQuery();

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeVisible();
});

test.each([
  ['saved', 'Tech dips'],
  ['recent', QUERY],
])('a %s screen reruns on the Screener tab', async (_kind, title) => {
  renderSavedScreens();

  await pressButton(`Run ${title}`);

  expect(getCurrentRoute()).toMatchObject({
    params: { screen: 'Screener', params: { definition } },
  });
});

test('the Screener tab lists a saved screen under its name, and not again as recent', async () => {
  mockApi.get('/screens/recent', { items: [RECENT_SCREEN] });
  mockApi.get('/screens/saved', { items: [SAVED_SCREEN] });

  const { queryClient } = renderScreener();

  await screen.findByRole('button', { name: 'Run Tech dips' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByText('Recent')).not.toBeOnTheScreen();
});

test('a saved screen can be renamed', async () => {
  const requests = mockApi.put('/screens/saved/screen-1', SAVED_SCREEN);
  renderSavedScreens();

  await pressButton('Rename or delete Tech dips');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Bargains');
  await pressButton('Rename');

  await waitFor(() => expect(requests[0]?.body).toEqual({ name: 'Bargains', definition }));
});

test('deleting the last saved screen shows the empty state', async () => {
  renderSavedScreens();

  await deleteSavedScreen();

  expect(await screen.findByText('No saved screens yet')).toBeVisible();
});

test('a deletion can be undone', async () => {
  const requests = mockApi.put('/screens/saved/screen-1', SAVED_SCREEN);
  renderSavedScreens();
  await deleteSavedScreen();

  await pressButton('Undo');

  await waitFor(() => expect(requests[0]?.body).toEqual({ name: 'Tech dips', definition }));
});
