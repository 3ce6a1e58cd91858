export { CrashScreen as ErrorBoundary } from '@/components/root/crash-screen';
export { RootLayout as default } from '@/components/root/root-layout';
