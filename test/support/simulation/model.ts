import { isEqual, uniqWith } from 'lodash-es';
import { SimulatedPhone, USER_IDS } from './simulated-phone';

/** The title of a place and the local paths that its photos came from. */
export type PlaceVersion = string;

export interface PlaceState {
  draft: PlaceVersion | null;
  published: PlaceVersion | null;
}

/** The field of a small document that tells its versions apart, or null when the document must not exist. */
export type RecordValue = string | number | null;

/** The states in which each key may end. An action that a kill interrupted leaves both outcomes open. */
class AllowedStates<State> {
  readonly statesByKey = new Map<string, State[]>();

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly initialState: State,
  ) {}

  /** Call it after the action that `listNextStates` describes. */
  update(key: string, listNextStates: (state: State) => State[]): void {
    const states = this.statesByKey.get(key) ?? [this.initialState];
    const nextStates = [...states.flatMap(listNextStates), ...(this.phone.isKilled ? states : [])];
    this.statesByKey.set(key, uniqWith(nextStates, isEqual));
  }
}

/** A phone, and what its users expect of it. */
export class Model {
  readonly phone = new SimulatedPhone();
  /** By document path. */
  readonly records = new AllowedStates<RecordValue>(this.phone, null);
  /** By place id. */
  readonly places = new AllowedStates<PlaceState>(this.phone, { draft: null, published: null });
  readonly placeHistories: { id: string; ownerId: string; submittedVersions: PlaceVersion[] }[] = [];
  /** The local path of each upload whose URL the phone has ever stored, by URL. */
  readonly storedUploads = new Map<string, string>();
  private versionCount = 0;

  createVersionNumber(): number {
    return ++this.versionCount;
  }

  collectStoredUploads(): void {
    for (const [key, json] of USER_IDS.flatMap((userId) => [...this.phone.getRecords(userId)])) {
      if (!key.startsWith('uploads/')) continue;
      for (const [path, url] of Object.entries<string>(JSON.parse(json).value)) this.storedUploads.set(url, path);
    }
  }
}

/** One step of a run. `choice` is a random integer that selects among its targets. */
export type Step = (model: Model, choice: number) => unknown;

export function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
