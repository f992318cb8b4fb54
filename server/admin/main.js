import { exitWithError } from '../logging/exitWithError.js';
import { runAdminCommand } from './runAdminCommand.js';

const dependencies = { environment: process.env, clock: { now: Date.now } };
console.log(await runAdminCommand(process.argv.slice(2), dependencies).catch(exitWithError));
