// `club-kiosk status`. Each check resolves to a line if all is well, and throws one if it is not.
import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { listBackups, megabytes, newestGoodBackup, roomIn, sizeOf } from './backups/shelf.js';
import { judgeClock } from './clock.js';
import { databaseFile } from './db/data-folder.js';
import { MIGRATIONS, refuseNewerFormat } from './db/migrate.js';
import { readNote } from './db/notes.js';
import { openDatabase, openOrExplain } from './db/open.js';
import { probeWrites } from './db/probe.js';
import { PROXY_ADVICE } from './http/proxy.js';
import { DAY, HOUR, SECOND, timestamp } from './time.js';

const OLDEST_BACKUP = 2 * DAY;
const LONGEST_HOLIDAY = 30 * DAY;

function fail(message) {
  throw new Error(message);
}

/** Opens the database without creating or upgrading it. */
async function openAsItIs(config) {
  const isNew =
    !config.databaseUrl &&
    sizeOf(databaseFile(config.dataDir)) === 0 &&
    (await listBackups(config)).length === 0;
  if (isNew) fail(`There is no database in ${config.dataDir} (DATA_DIR).`);
  const database = await openOrExplain((each) => openDatabase(each, null), config);
  try {
    const formats = await database.db.selectFrom('formats').select('format').execute();
    refuseNewerFormat(formats.length, MIGRATIONS.length);
    if (formats.length < MIGRATIONS.length)
      fail('The database is from an older release. Start the server to upgrade it.');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

const CHECKS = {
  async Data({ databaseUrl, dataDir }, opening) {
    const database = await opening;
    const { db } = database;
    const [check] = databaseUrl ? [] : (await sql`pragma quick_check(1)`.execute(db)).rows;
    if (check && check.quick_check !== 'ok') fail('The database is damaged. Restore a backup.');
    await probeWrites(database);
    const clubs = await db.selectFrom('clubs').select('memberCount').execute();
    const members = clubs.reduce((sum, { memberCount }) => sum + memberCount, 0);
    return `Clubs: ${clubs.length}, members: ${members}, in ${databaseUrl ? 'PostgreSQL' : dataDir}`;
  },

  async Backup(config) {
    const { databaseUrl, backupDir } = config;
    if (databaseUrl) return 'Not checked: PostgreSQL is backed up by your own pg_dump.';
    if (backupDir && !existsSync(backupDir))
      fail(`BACKUP_DIR (${backupDir}) is not there. Plug it in, or create it.`);
    const { date, file } =
      (await newestGoodBackup(config)) ??
      fail('There is no good backup. A running server makes one each day.');
    const [newest] = await listBackups(config);
    if (newest.file !== file)
      fail(`${newest.file} is damaged. The newest good one is from ${date}.`);
    if (date < timestamp(-OLDEST_BACKUP).slice(0, 10))
      fail(`The last one is from ${date}. Is the server running?`);
    return `${file}${backupDir ? '' : ", on the database's own disk. BACKUP_DIR puts it on another."}`;
  },

  async Disk({ databaseUrl, dataDir }) {
    if (databaseUrl) return "Not checked: it is PostgreSQL's.";
    const { free, reserved } = await roomIn(dataDir, dataDir);
    return free >= reserved
      ? `${megabytes(free)} free`
      : fail(`Only ${megabytes(free)} free. The database needs ${megabytes(reserved)}.`);
  },

  async Clock(config, opening) {
    const { trustedAt } = await judgeClock((await opening).db);
    const gap = Date.now() - trustedAt;
    const reading = `It reads ${timestamp()}.`;
    return gap > -HOUR && gap < LONGEST_HOLIDAY
      ? reading
      : fail(`${reading} Before, it read ${timestamp(0, trustedAt)}. Check the computer's date.`);
  },

  async SMS({ sms }, opening) {
    if (!sms) return "SMS_URL is not set, so security codes are printed in the server's terminal.";
    const last = await (
      await opening
    ).db
      .selectFrom('codes')
      .select('status')
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (last?.status === 'failed')
      fail("The gateway refused the last code. The server's log has its status.");
    return last
      ? 'The gateway did not refuse the last code.'
      : 'No code was asked for in the last day.';
  },

  async Address({ publicUrl, trustProxy }, opening) {
    const forwardedAt = !trustProxy && (await readNote((await opening).db, 'forwardedAt'));
    if (Date.now() - forwardedAt < LONGEST_HOLIDAY) fail(PROXY_ADVICE);
    if (!publicUrl)
      return 'PUBLIC_URL is not set, so tablets reach the server only if it is started with --lan.';
    const reply = await fetch(`${publicUrl}/health`, { signal: AbortSignal.timeout(5 * SECOND) })
      .then((response) => response.json())
      .catch(() => null);
    return reply?.now
      ? `${publicUrl} answers.`
      : fail(`PUBLIC_URL (${publicUrl}) does not lead to a healthy server.`);
  },
};

/** Resolves to a line for each check, and to whether all is well. */
export async function checkStatus(config) {
  const opening = openAsItIs(config);
  const database = await opening.catch(() => null);
  const results = [];
  for (const [name, check] of Object.entries(CHECKS)) {
    const [verdict, line] = await check(config, opening).then(
      (text) => ['OK', text],
      (error) => ['PROBLEM', error.message || error.code],
    );
    const isRepeat = results.some((result) => result.line === line);
    results.push({ name, verdict, line: isRepeat ? 'Not checked, as that needs the data.' : line });
  }
  await database?.close();
  return {
    isWell: results.every(({ verdict }) => verdict === 'OK'),
    lines: results.map(({ name, verdict, line }) => `${name.padEnd(9)}${verdict.padEnd(9)}${line}`),
  };
}
