import type { ReactElement } from 'react';

import { Banner, Stack } from '@/components/ui';
import type { ScreenInterpretation } from '@/services/api/screener';

/** Names everything in the text that the screen does not use, and what cannot match. */
export function InterpretationNotices({
  interpretation,
}: {
  interpretation: ScreenInterpretation;
}): ReactElement | null {
  const { contradictions, unsupportedTerms, overriddenFilters } = interpretation;
  if (contradictions.length + unsupportedTerms.length + overriddenFilters.length === 0) return null;

  return (
    <Stack gap="sm" paddingY="sm">
      {contradictions.length > 0 && (
        <Banner
          tone="loss"
          icon="git-compare-outline"
          title="These criteria conflict"
          message={`${contradictions.join(' ')} Change or remove one.`}
        />
      )}
      {unsupportedTerms.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={`Left out ${quoteTerms(unsupportedTerms)}: we can’t screen for that.`}
        />
      )}
      {overriddenFilters.length > 0 && (
        <Banner
          tone="neutral"
          icon="options-outline"
          message={`Your selection above replaces ${quoteTerms(overriddenFilters.map(({ label }) => label))}.`}
        />
      )}
    </Stack>
  );
}

function quoteTerms(terms: string[]): string {
  return terms.map((term) => `“${term}”`).join(', ');
}
