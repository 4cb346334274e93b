#!/usr/bin/env node
import { exitOn, nodeProblem } from './requirements.js';

exitOn(nodeProblem());
// Imported only now, because an old Node would fail on it with a stack trace.
import('./commands.js');
