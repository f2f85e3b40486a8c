import { classifyCase } from './classifyCase';
import { answerEachLine } from './jsonLines';

void answerEachLine(classifyCase, { kind: 'ignore' });
