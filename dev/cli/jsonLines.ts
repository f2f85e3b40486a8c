import { createInterface } from 'node:readline';

/**
 * Prints one line of JSON for each line of JSON on standard input, in order. A line that cannot be
 * answered is reported on standard error and gets `fallback`, so that the answers stay in step.
 */
export async function answerEachLine<Question>(
  handler: (question: Question) => unknown,
  fallback: unknown = { error: 'unreadable line' },
): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    let answer = fallback;
    try {
      answer = await handler(JSON.parse(line.trim()));
    } catch (error) {
      console.error(`Line ${lineNumber}: ${error instanceof Error ? error.message : error}`);
    }
    console.log(JSON.stringify(answer));
  }
}
