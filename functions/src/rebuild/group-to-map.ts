import { groupBy } from 'lodash-es';

/** Clients choose place ids, and an id such as "constructor" would find an inherited property in a plain object. */
export function groupToMap<T>(items: Iterable<T>, getKey: (item: T) => string): Map<string, T[]> {
  return new Map(Object.entries(groupBy([...items], getKey)));
}
