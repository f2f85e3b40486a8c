export { HiddenAppsScreen as default } from '@/components/apps/HiddenAppsScreen';
