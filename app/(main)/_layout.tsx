export { MainLayout as default } from '@/components/shell/MainLayout';

// Keeps Home below a screen that a link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(menu)' };
