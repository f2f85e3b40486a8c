export { ThemeScreen as default } from '@/components/theme/ThemeScreen';
