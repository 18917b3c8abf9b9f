import type { ReactElement } from 'react';

import { AppText, PromptInput, Stack } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { FilterDropdowns } from './FilterDropdowns';
import { InterpretationSection } from './InterpretationSection';
import { isBlankDefinition } from '../screenDefinition';
import type { ScreenDraft } from '../useScreenDraft';

const MAX_QUERY_LENGTH = 500;

type ScreenFormProps = {
  draft: ScreenDraft;
  isRunning: boolean;
  onSubmit: () => void;
  onClear: () => void;
};

export function ScreenForm({ draft, isRunning, onSubmit, onClear }: ScreenFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { definition, interpretation } = draft;

  function changeQuery(query: string): void {
    if (query === '' && isBlankDefinition({ ...definition, query })) onClear();
    else draft.typeQuery(query);
  }

  return (
    <Stack>
      <Stack gap="sm">
        <PromptInput
          label="Describe the stocks you want"
          placeholder="Try “cheap banks”"
          icon="sparkles"
          sendLabel="Run screen"
          sendIcon="arrow-forward"
          multiline
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          value={definition.query}
          onChangeText={changeQuery}
          onSubmit={onSubmit}
          allowsEmpty={!isBlankDefinition(definition)}
          sendDisabled={!isOnline}
          loading={isRunning}
        />
        {!isOnline && (
          <AppText variant="caption" color="secondaryText">
            Reconnect to run a screen.
          </AppText>
        )}
        <FilterDropdowns draft={draft} />
      </Stack>
      {interpretation && (
        <InterpretationSection
          definition={definition}
          interpretation={interpretation}
          onChange={draft.setDefinition}
          onClear={onClear}
        />
      )}
    </Stack>
  );
}
