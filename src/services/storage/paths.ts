/** Paths in the `FileStore`. Everything of an account lies under one directory. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

export function getFileDirectory(accountId: string, purpose: 'drafts' | 'covers' | 'exports' | 'feedback'): string {
  return `${getAccountDirectory(accountId)}/${purpose}`;
}

export function getDraftDirectory(accountId: string, placeId: string): string {
  return `${getFileDirectory(accountId, 'drafts')}/${placeId}`;
}
