export { AppearanceScreen as default } from '@/components/appearance/AppearanceScreen';
