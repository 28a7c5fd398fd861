import { findMinimum } from '../../../server/src/db/findMinimum.js';
import { deliveries } from '../../../server/src/db/schema.js';
import { createOutboxJobs } from '../../../server/src/scheduler/outboxJobs.js';
import {
  ALERT,
  GRACE_END_MS,
  listAlertDeliveries,
  runCyclePass,
} from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
} from '../../../test/support/testClient.js';
import { runJobs } from '../../../test/support/testServer.js';

const server = setUpTestServer();

test.each([
  ['before the pass', 0],
  ['during the pass', 1],
])(
  'an alert with an unrecorded result is sent once when its lease expires %s',
  async (_, remainingLeaseMs) => {
    const { context, db, clock, smsSender } = server;
    const client = await createMonitoredUser(server);
    clock.advanceBy(GRACE_END_MS);
    await runCyclePass(server);
    const worker = createOutboxJobs(context).find(
      ({ name }) => name === 'alertOutbox',
    );
    await worker.runPass();
    const leaseEndsAt = await findMinimum(db, deliveries.nextAttemptAt);

    // A pass takes one connection to record results, then another to lease rows.
    const connectionError = new Error('connect ECONNREFUSED');
    jest
      .spyOn(db.$client, 'getConnection')
      .mockRejectedValueOnce(connectionError);
    clock.setTime(leaseEndsAt - remainingLeaseMs);
    const pendingPass = worker.runPass();
    clock.setTime(leaseEndsAt);
    await expect(pendingPass).rejects.toBe(connectionError);

    await runJobs([worker]);
    expect(CONTACT_PHONES.map(smsSender.listTexts)).toEqual([[ALERT], [ALERT]]);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { status: 'sent' },
      { status: 'sent' },
    ]);
  },
);
