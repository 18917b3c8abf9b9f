import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { z } from 'zod';

/** Viewports and safe areas in points: an iPhone 14 and a first-generation iPhone SE. */
export const DEVICES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const themesSchema = z.array(z.enum(['light', 'dark']));
const sizesSchema = z.array(z.enum(['large', 'small']));

export type Size = keyof typeof DEVICES;
export type Device = (typeof DEVICES)[Size];
export type Options = ReturnType<typeof parseOptions>;

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
      size: { type: 'string', multiple: true, default: ['large', 'small'] },
      jobs: { type: 'string', default: '1' },
      sheet: { type: 'boolean', default: false },
      output: { type: 'string', default: 'screenshots' },
      'preview-url': { type: 'string', default: 'http://localhost:8081' },
      'api-url': { type: 'string', default: 'http://127.0.0.1:8000' },
    },
  });
  return {
    scenePrefixes: positionals,
    themes: themesSchema.parse(values.theme),
    sizes: sizesSchema.parse(values.size),
    pageCountPerSize: z.coerce.number().int().min(1).max(16).parse(values.jobs),
    writesContactSheets: values.sheet,
    outputDirectory: values.output,
    previewUrl: new URL(values['preview-url']).origin,
    apiUrl: new URL(values['api-url']).origin,
    chromiumPath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
  };
}
