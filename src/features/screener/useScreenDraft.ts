import { useState } from 'react';

import { useScreenInterpretation } from '@/hooks/queries/screener';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenDefinition, ScreenInterpretation } from '@/services/api/screener';

import { createDefinition, isBlankDefinition, setQuery } from './screenDefinition';

const TYPING_DEBOUNCE_MS = 300;

export type ScreenDraft = {
  definition: ScreenDefinition;
  /** Undefined while the form is blank, and if the server cannot be reached. */
  interpretation: ScreenInterpretation | undefined;
  setDefinition: (definition: ScreenDefinition) => void;
  typeQuery: (query: string) => void;
};

/** Holds the form's definition and its interpretation. Only typing is debounced. */
export function useScreenDraft(): ScreenDraft {
  const [definition, setDefinition] = useState(createDefinition);
  const [typedDefinition, setTypedDefinition] = useState<ScreenDefinition>();
  const debouncedDefinition = useDebouncedValue(definition, TYPING_DEBOUNCE_MS);
  const parsedDefinition = definition === typedDefinition ? debouncedDefinition : definition;

  const isBlank = isBlankDefinition(definition) || isBlankDefinition(parsedDefinition);
  const { data: interpretation } = useScreenInterpretation(isBlank ? null : parsedDefinition);

  function typeQuery(query: string): void {
    const nextDefinition = setQuery(definition, query);
    setDefinition(nextDefinition);
    setTypedDefinition(nextDefinition);
  }

  return { definition, interpretation, setDefinition, typeQuery };
}
