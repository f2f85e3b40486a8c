export { StyleScreen as default } from '@/components/style/StyleScreen';
