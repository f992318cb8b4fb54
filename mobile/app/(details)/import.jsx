export { default } from '@/components/transfer/ImportScreen';
