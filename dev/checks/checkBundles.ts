import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../../dist/_expo/static/js');
const MAX_BYTECODE_BYTES = 8_000_000;

/** Fails if the production bundle of `platform` holds a file from `dev/` or `tests/`, or exceeds the size limit. */
function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const [bytecodeName] = readdirSync(directory).filter((fileName) => fileName.endsWith('.hbc'));
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(directory, `${bytecodeName}.map`), 'utf8'),
  );
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  if (!projectSources.some((source) => source.endsWith('AppRoot.tsx')))
    throw new Error(`the ${platform} source map does not list AppRoot.tsx`);
  const devSources = projectSources.filter((source) => /(^|\/)(dev|tests)\//.test(source));
  if (devSources.length > 0) throw new Error(`the ${platform} bundle holds ${devSources.join(', ')}`);
  const byteCount = statSync(path.join(directory, bytecodeName)).size;
  if (byteCount > MAX_BYTECODE_BYTES)
    throw new Error(`the ${platform} bundle has ${byteCount} bytes, above ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform}: ${byteCount} bytes of bytecode, no dev/ file`);
}

['ios', 'android'].forEach(checkBundle);
