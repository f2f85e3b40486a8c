export { BordersScreen as default } from '@/components/borders/BordersScreen';
