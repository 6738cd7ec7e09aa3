import { writeFileSync } from 'node:fs';

import { NOTICES } from './notices';

for (const [file, make] of Object.entries(NOTICES)) writeFileSync(file, make());
