import { devDatabaseUrl, dropDatabase } from './databases';
import { exitWithCause } from './exit-with-cause';

await dropDatabase(devDatabaseUrl).catch(exitWithCause);
console.log('The demo is erased. `npm run dev` seeds it again, around today.');
