import type { ExplanationTerm } from '@/services/api/assistant';

/** Opens the "What does this mean?" sheet for `term`. */
export type ExplainTerm = (term: ExplanationTerm) => void;
