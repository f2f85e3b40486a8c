export { AppRulesScreen as default } from '@/components/apps/AppRulesScreen';
