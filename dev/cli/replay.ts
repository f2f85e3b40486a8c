import { replay } from '../replay';
import type { Step } from '../replay/steps';
import { answerEachLine } from './jsonLines';

process.env.TZ = 'UTC';

void answerEachLine(({ steps }: { steps: Step[] }) => replay(steps));
