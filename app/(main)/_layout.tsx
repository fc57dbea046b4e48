import { CrashScreen } from '@/components/shell/CrashScreen';

export { MainLayout as default } from '@/components/shell/MainLayout';

export const unstable_settings = {
  // Keeps Home below a screen that a link opens, so that Back has a destination.
  anchor: '(menu)',
  // Replaces only the screen that throws, so that Back and the menu still lead to the others.
  screenErrorBoundary: CrashScreen,
};
