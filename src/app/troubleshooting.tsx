export { TroubleshootingScreen as default } from '@/components/troubleshooting/TroubleshootingScreen';
