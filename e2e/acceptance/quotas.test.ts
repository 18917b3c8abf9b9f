import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createUser, getCurrentRoute, launchApp, openTab, pressButton } from './support';

test('check 5: the 11th question of a free user opens the Paywall and is not sent', async () => {
  const user = await createUser();
  const threadId = (await user.api.get('/threads')).data.items[0].id;
  for (let questionCount = 0; questionCount < 10; questionCount += 1) {
    await user.api.post('/chat', { requestId: randomUUID(), threadId, text: 'What is RSI?' });
  }
  const listMessages = async () => (await user.api.get(`/threads/${threadId}/messages`)).data;
  const previousMessages = await listMessages();
  await launchApp({ session: user });
  await openTab('Chat');
  await pressButton(/^General/);
  await screen.findByText('No free questions left until midnight ET');

  fireEvent.changeText(await screen.findByLabelText('Question'), 'How is Apple doing?');
  await pressButton('Send');

  expect(await screen.findByText('You’ve asked today’s 10 free questions')).toBeVisible();
  expect(getCurrentRoute().name).toBe('Paywall');
  expect(await listMessages()).toEqual(previousMessages);
  await pressButton('Close');
  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('How is Apple doing?');
  expect(screen.queryByText('How is Apple doing?')).not.toBeOnTheScreen();
});
