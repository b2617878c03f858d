// Logs and imports on a database file until it is killed. Before each write it prints the state that the write
// leads to, worked out on a copy in memory.
import { writeSync } from 'node:fs';

import { saveFeeding } from '@/lib/actions/feedings';

import { buildGarden } from '../../../bench/gardens';
import { Phone, valueOf } from '../../support/phone';

async function main([file, seed]) {
  const phone = await Phone.start({ file });
  const rehearsal = await Phone.start();
  writeSync(1, `${phone.connection.fingerprint()}\n`);

  const garden = buildGarden('home', phone.today, Number(seed));
  const writes = [(target) => target.importFile(garden)];
  valueOf(await writes[0](rehearsal));
  const states = [rehearsal.connection.fingerprint()];
  for (let round = 0; round < 4; round++) {
    const draft = await rehearsal.draft('all', phone.today, garden.fertilizers[round].id);
    writes.push((target) => target.act(saveFeeding, draft));
    valueOf(await writes.at(-1)(rehearsal));
    states.push(rehearsal.connection.fingerprint());
  }

  for (let step = 0; ; step++) {
    writeSync(1, `${states[step % states.length]}\n`);
    valueOf(await writes[step % writes.length](phone));
  }
}

main(process.argv.slice(2));
