import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { acquireLock } from '../core/locks.js';

/**
 * Makes the token the session's only one. A token that another session holds is taken over under a
 * new device id, so the pushes that wait for its previous user find no device.
 */
export function registerDevice(context, sessionId, { pushInterestId, platform }) {
  const { db, clock } = context;
  return db.runTransaction(async (transaction) => {
    await acquireLock(context, `push-token/${pushInterestId}`, transaction);
    await db.Device.destroy({
      where: { pushInterestId, sessionId: { [Op.ne]: sessionId } },
      transaction,
    });
    // Selecting from the session inserts nothing if a concurrent sign-out has deleted it.
    await db.execute(
      `INSERT INTO devices (id, user_id, session_id, push_interest_id, platform, last_seen)
       SELECT $id, user_id, id, $pushInterestId, $platform, $now
       FROM sessions WHERE id = $sessionId FOR KEY SHARE
       ON CONFLICT (session_id) DO UPDATE SET push_interest_id = excluded.push_interest_id,
         platform = excluded.platform, last_seen = excluded.last_seen`,
      { id: randomUUID(), sessionId, pushInterestId, platform, now: clock.now() },
      transaction,
    );
  });
}

export async function unregisterDevice({ db }, sessionId) {
  await db.Device.destroy({ where: { sessionId } });
}

/** Deletes the device of each `{ token, unregisteredAt }`, unless it has registered again since. */
export async function deleteUnregisteredDevices({ db }, deadTokens) {
  if (deadTokens.length === 0) return;
  await db.execute(
    `DELETE FROM devices
     USING json_to_recordset($deadTokens) AS dead(token text, "unregisteredAt" timestamptz)
     WHERE push_interest_id = dead.token AND last_seen <= dead."unregisteredAt"`,
    { deadTokens: JSON.stringify(deadTokens) },
  );
}

/** Loads the devices that still exist and whose user has push on, with that user's quiet hours. */
export function findReachableDevices({ db }, deviceIds) {
  return db.select(
    `SELECT devices.id, platform, push_interest_id AS token, quiet_start, quiet_end
     FROM devices JOIN users ON users.id = user_id
     WHERE devices.id = ANY($deviceIds::uuid[]) AND push_enabled`,
    { deviceIds },
  );
}
