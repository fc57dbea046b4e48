export { AppLayout as default } from '@/components/shell/AppLayout';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
