"""Commands that score the language components on labelled JSONL files."""
