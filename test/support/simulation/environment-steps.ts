import { SEND_DELAY_MS } from '@/store/account/outbox';
import type { Outcome } from './fake-connection';
import { type Model, pickItem, type Step } from './model';
import { USER_IDS } from './simulated-phone';

const LOST_OUTCOMES = ['request_lost', 'reply_lost'] as const;

const getOtherUserId = ({ phone }: Model) => USER_IDS.find((userId) => userId !== phone.scope.userId)!;

/** Runs what the last event started, and restarts the app when that reached a scheduled kill. */
export async function runPendingWork(model: Model, durationMs = SEND_DELAY_MS): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  model.collectStoredUploads();
  if (model.phone.isKilled) model.phone.restart();
}

async function finishRequest(model: Model, choice: number, outcome: Outcome): Promise<void> {
  const request = pickItem(model.phone.connection.listRequests(), choice);
  if (!request) return;
  request.finish(model.phone.connectivity.getState().hasNetwork ? outcome : pickItem(LOST_OUTCOMES, choice)!);
  await runPendingWork(model);
}

export const ENVIRONMENT_STEPS = {
  async answerRequests(model, choice) {
    for (let count = 0; count <= choice % 5; count++) await finishRequest(model, choice, 'answered');
  },
  loseRequest: (model, choice) => finishRequest(model, choice, 'request_lost'),
  loseReply: (model, choice) => finishRequest(model, choice, 'reply_lost'),
  sendSnapshots: ({ phone }) => phone.connection.sendSnapshots(),
  changeNetwork: ({ phone }, choice) => phone.setOnline(choice % 3 > 0),
  advanceTime: (model) => runPendingWork(model, 10_000),
  killNow: ({ phone }) => phone.restart(),
  scheduleKill: ({ phone }, choice) => phone.killAfterWrites(choice % 8),
  switchAccount: (model, choice) => model.phone.signIn(getOtherUserId(model), pickItem(LOST_OUTCOMES, choice)),
  /** The app was killed after Firebase Auth stored the new user and before the session stored its id. */
  async killDuringSwitch(model) {
    const otherUserId = getOtherUserId(model);
    model.phone.restart(model.phone.scope.userId, otherUserId);
    await runPendingWork(model);
    model.phone.signIn(otherUserId);
  },
} satisfies Record<string, Step>;
