import type { CrashReport } from '@/stores/crashes';

const MOST_FRAMES = 30;
const LONGEST_LINE = 1000;

// An error's own `name` can hold any text, so the type comes from this list.
const ERROR_TYPES = { TypeError, RangeError, ReferenceError, SyntaxError, URIError, EvalError };

const STACK_LINE = /^\s+(at |\.\.\. skipping )/;
const CALLER = /^\s+at (?:async |new )?([\w$.<>?]{1,80})(?: \[as [^\]]*\])? \(/;
const POSITION = /[\s(/\\]([\w.-]{1,80}\.(?:bundle|hbc|[cm]?[jt]sx?))(?:[?/]\S*)?(:\d+:\d+)\)?$/;

/** A frame rebuilt from its function, its file's name and its position, if it has them. */
function frameOf(line: string): string[] {
  const [, file, position] = POSITION.exec(line) ?? [];
  return file ? [`${CALLER.exec(line)?.[1] ?? 'anonymous'} (${file}${position})`] : [];
}

/** A stack opens with the error's name and message, whose lines may look just like frames. */
function framesOf({ name, message, stack = '' }: Error): string[] {
  const heading = `${name}: ${message}`;
  const lines = stack.split('\n');
  const headingLines = lines.splice(0, heading.split('\n').length).join('\n');
  // If the message has changed since the stack was taken, nothing says where the old one ends.
  const endsThere = message ? headingLines.endsWith(message) : !/:\s*\S/.test(headingLines);
  if (!endsThere) return [];

  const end = lines.findIndex((line) => !STACK_LINE.test(line));
  return lines
    .slice(0, end < 0 ? MOST_FRAMES : Math.min(end, MOST_FRAMES))
    .filter((line) => line.length <= LONGEST_LINE && !heading.includes(line.trim()))
    .flatMap(frameOf);
}

/** What may be kept of anything thrown. Its message may quote a notification, so none of that is. */
export function describeError(error: unknown): Pick<CrashReport, 'type' | 'frames'> {
  if (!(error instanceof Error)) return { type: `Thrown ${typeof error}`, frames: [] };
  const [type = 'Error'] = Object.entries(ERROR_TYPES).find(([, is]) => error instanceof is) ?? [];
  try {
    return { type, frames: framesOf(error) };
  } catch {
    return { type, frames: [] };
  }
}
