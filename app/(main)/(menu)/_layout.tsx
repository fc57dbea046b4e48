export { MenuLayout as default } from '@/components/shell/MenuLayout';
