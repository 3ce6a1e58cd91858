import type { Callables } from '@domain/callables';
import { COLLECTIONS } from '@domain/documents';
import { initializeApp } from 'firebase-admin/app';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { type CallableFunction, type CallableRequest, onCall } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { mapValues } from 'lodash-es';
import { exportAccountData } from './account/export-account-data';
import { requestAccountDeletion } from './account/request-account-deletion';
import { type Context, createContext } from './context';
import { DOCUMENT_HANDLERS, type TriggerCollectionName } from './document-handlers';
import { sendFeedback } from './feedback/send-feedback';
import { moderateTarget } from './moderation/moderate-target';
import { purgeExpiredData } from './purge/purge-expired-data';

/** The platform's maximums for event-driven and scheduled functions. */
const FAN_OUT_TIMEOUT_SECONDS = 540;
const PURGE_TIMEOUT_SECONDS = 1800;

type CallableFunctions = { [Name in keyof Callables]: CallableFunction<unknown, Promise<Callables[Name]['response']>> };
type Triggers = Record<TriggerCollectionName, ReturnType<typeof onDocumentWritten<string>>>;

export interface BackendFunctions extends CallableFunctions {
  /** A function group, deployed as `sync-places`, `sync-users` and so on. */
  sync: Triggers;
  purgeExpiredData: ScheduleFunction;
}

function getCallerId(request: CallableRequest): string | null {
  return request.auth?.uid ?? null;
}

/** Google's front end appends the peer address to `X-Forwarded-For`. A caller can forge the entries before it. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}

function createTriggers(context: Context): Triggers {
  return mapValues(DOCUMENT_HANDLERS, (handleWrite, name) => {
    const document: string = `${COLLECTIONS[name as TriggerCollectionName]}/{documentId}`;
    const options = { document, retry: true, timeoutSeconds: FAN_OUT_TIMEOUT_SECONDS };
    return onDocumentWritten(options, (event) => handleWrite(context, event.params.documentId));
  });
}

export function createFunctions({ mediaStore }: Pick<Context, 'mediaStore'>): BackendFunctions {
  const context = createContext(initializeApp(), mediaStore);
  return {
    sync: createTriggers(context),
    sendFeedback: onCall((request) => {
      const sender = { userId: getCallerId(request), ipAddress: getIpAddress(request) };
      return sendFeedback(context, sender, request.data, Date.now());
    }),
    moderateTarget: onCall((request) => moderateTarget(context, getCallerId(request), request.data)),
    requestAccountDeletion: onCall({ timeoutSeconds: FAN_OUT_TIMEOUT_SECONDS }, (request) =>
      requestAccountDeletion(context, getCallerId(request)),
    ),
    exportAccountData: onCall((request) => exportAccountData(context, getCallerId(request))),
    purgeExpiredData: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: PURGE_TIMEOUT_SECONDS }, () =>
      purgeExpiredData(context, Date.now()),
    ),
  };
}
