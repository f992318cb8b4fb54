export { default } from '@/components/legal/SupportScreen';
