export { resolveIncomingLink as redirectSystemPath } from '@/lib/incoming-links';
