import { rmSync, statSync } from 'node:fs';

import { createTempDirectory, filesUnder, read, runTool } from './project';

export const MAX_BYTECODE_BYTES = 6_000_000;

export interface Bundle {
  bytecodeBytes: number;
  sourcePaths: string[];
}

/** Exports the release bundle for Android to a temporary directory. */
export async function exportBundle(): Promise<Bundle> {
  const outputDirectory = createTempDirectory();
  try {
    const options = ['--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
    await runTool('expo', 'export', ...options);
    const [bytecodePath] = filesUnder(outputDirectory, /\.hbc$/);
    const [sourceMapPath] = filesUnder(outputDirectory, /\.map$/);
    return {
      bytecodeBytes: statSync(bytecodePath!).size,
      sourcePaths: JSON.parse(read(sourceMapPath!)).sources,
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
