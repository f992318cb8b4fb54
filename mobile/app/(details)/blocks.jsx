export { default } from '@/components/community/BlocksScreen';
