"""The query parser: tokens, terms, quantities, groups, clauses, and then criteria."""
