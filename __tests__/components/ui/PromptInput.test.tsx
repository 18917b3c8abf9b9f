import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { PromptInput } from '@/components/ui';
import { renderScreen } from '@tests/support';

function renderPromptInput(props: Partial<ComponentProps<typeof PromptInput>> = {}) {
  const onSubmit = jest.fn();
  renderScreen(
    <PromptInput label="Question" sendLabel="Send" value="Why?" onSubmit={onSubmit} {...props} />,
  );
  return { onSubmit };
}

describe.each([
  ['the send button', () => fireEvent.press(screen.getByRole('button', { name: 'Send' }))],
  ['the return key', () => fireEvent(screen.getByLabelText('Question'), 'submitEditing')],
])('%s', (_name, submitInput) => {
  test.each([{}, { value: '', allowsEmpty: true }])('submits with %p', (props) => {
    const { onSubmit } = renderPromptInput(props);

    submitInput();

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test.each([{ value: '  ' }, { sendDisabled: true }, { loading: true }])(
    'does nothing with %p',
    (props) => {
      const { onSubmit } = renderPromptInput(props);

      submitInput();

      expect(onSubmit).not.toHaveBeenCalled();
    },
  );
});
