import type { ReactElement } from 'react';
import { create } from 'zustand';

import { AppText, BottomSheet, IconCircle, ListCard, ListRow } from '@/components/ui';

import { DEMO_EMAIL } from './fakes/FakeGoogleSignInService';

type PromptState = { resolveEmail: ((email: string | null) => void) | null };

const usePromptStore = create<PromptState>(() => ({ resolveEmail: null }));

/** Opens the sheet. Resolves to the selected login's e-mail address, or to null if it is closed. */
export function promptForTestLogin(): Promise<string | null> {
  return new Promise((resolveEmail) => usePromptStore.setState({ resolveEmail }));
}

/** The account chooser of the fake Google sign-in. */
export function TestLoginSheet(): ReactElement {
  const resolveEmail = usePromptStore((state) => state.resolveEmail);

  function selectLogin(email: string | null): void {
    resolveEmail?.(email);
    usePromptStore.setState({ resolveEmail: null });
  }

  return (
    <BottomSheet
      visible={resolveEmail !== null}
      title="Test logins"
      onClose={() => selectLogin(null)}
    >
      <AppText color="secondaryText">These replace Google in development.</AppText>
      <ListCard>
        <ListRow
          title="Demo account"
          subtitle={DEMO_EMAIL}
          leading={<IconCircle icon="person" />}
          onPress={() => selectLogin(DEMO_EMAIL)}
        />
        <ListRow
          title="New account"
          subtitle="Empty, on the free tier"
          leading={<IconCircle icon="person-add" />}
          onPress={() => selectLogin(`user-${Date.now()}@tickerlight.test`)}
        />
      </ListCard>
    </BottomSheet>
  );
}
