// Launches the app for the first time, and kills itself once it has run the given number of statements.
import { Phone } from '../../support/phone';

const [file, statements] = process.argv.slice(2);
const phone = new Phone({ file });
let left = Number(statements);
phone.connection.beforeStatement = () => {
  // So small a cache spills into the file in mid-transaction, as a commit that is cut short would.
  if (phone.connection.sqlite.inTransaction) phone.connection.sqlite.pragma('cache_size = 1');
  if (left-- === 0) process.kill(process.pid, 'SIGKILL');
};
phone.launch();
